import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Rule, Section } from '../kit';

/** MenuRows in one card, with a line between each two. */
export function MenuGroup({ title, children }) {
  const card = (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 2 } });
