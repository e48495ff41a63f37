import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Column, Disclosure, Icon, Notice, Row, Text } from '../kit';

const RISKS = [
  {
    icon: 'hourglass-outline',
    title: 'You can lose all that you pay',
    body: 'An option loses value as its expiry nears, and may end worth nothing.',
  },
  {
    icon: 'layers-outline',
    title: 'A contract is 100 shares',
    body: 'A price of 2.50 costs USD 250. Small moves in the stock are large ones here.',
  },
  {
    icon: 'create-outline',
    title: 'Writing one is a promise',
    body: 'You may have to sell your shares, or buy some, at a worse price than the market. We reserve the shares or cash meanwhile.',
  },
  {
    icon: 'calendar-outline',
    title: 'Expiry acts for you',
    body: 'A contract that ends in the money is exercised, which buys or sells the shares.',
  },
];

const NEXT_STEPS = {
  demo: 'This is your demo account, so only practice money is at risk.',
  live: 'This is real money, so we review each request before options are enabled.',
};

export function Risks({ accountKind }) {
  return (
    <>
      <Column gap={4}>
        <Text variant="title" role="heading" aria-level={2}>
          Before you trade options
        </Text>
        <Text color="grey">
          A call is the right to buy shares at a set price until a set date. A put is the right to
          sell them.
        </Text>
      </Column>
      {RISKS.map(({ icon, title, body }) => (
        <Row key={title} gap={12} accessible style={styles.risk}>
          <View style={styles.disc}>
            <Icon name={icon} />
          </View>
          <Column grow>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{body}</Text>
          </Column>
        </Row>
      ))}
      <Notice>{NEXT_STEPS[accountKind]}</Notice>
      <Disclosure />
    </>
  );
}

const styles = StyleSheet.create({
  risk: { alignItems: 'flex-start' },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.lavender,
  },
});
