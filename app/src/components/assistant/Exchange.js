import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { formatMoment } from '../../utils/time';
import { Button, Column, Icon, Row, Text } from '../kit';
import { Answer } from './Answer';
import { Prompts } from './Prompts';
import { useRetry } from './useChat';

const STATUSES = {
  generating: { label: 'Generating', color: 'amber' },
  done: { label: 'Done', color: 'green' },
  failed: { label: 'Failed', color: 'red' },
};

const Generating = () => (
  <Row gap={10}>
    <ActivityIndicator aria-hidden color={colors.indigo} />
    <Text color="grey" grow>
      You can leave this screen. We will tell you when the answer is ready.
    </Text>
  </Row>
);

function Failed({ record }) {
  const retry = useRetry(record.id);
  return (
    <>
      <Text>Something went wrong on our side, and this question was not answered.</Text>
      <Button
        small
        icon="refresh"
        label="Retry"
        busy={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </>
  );
}

const BODIES = { generating: Generating, done: Answer, failed: Failed };

/** A question and its reply. With `onAsk`, the reply's follow-up questions show beneath it. */
export function Exchange({ record, onAsk }) {
  const { label, color } = STATUSES[record.status];
  const Body = BODIES[record.status];
  return (
    <Column gap={8}>
      <Text variant="fine" align="right">
        {[record.symbol, formatMoment(record.createdAt)].filter(Boolean).join(' · ')}
      </Text>
      <View style={styles.question}>
        <Text color="white" selectable>
          {record.question}
        </Text>
      </View>
      <View aria-live="polite" style={styles.reply}>
        <Row gap={6}>
          <Icon name="sparkles" size={14} />
          <Text variant="label" weight={600} grow>
            Assistant
          </Text>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <Text variant="fine" weight={600} color={color}>
            {label}
          </Text>
        </Row>
        <Body record={record} />
      </View>
      {onAsk && (
        <Prompts questions={record.followUps} onAsk={(question) => onAsk(question, record.id)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    marginTop: -4,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: 18,
    borderBottomRightRadius: 4,
    backgroundColor: colors.indigo,
  },
  reply: {
    gap: 10,
    padding: 12,
    borderRadius: 18,
    borderTopLeftRadius: 4,
    backgroundColor: colors.mist,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
