import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { colors } from '../../theme';
import { Column, Icon, Text, Touch } from '../kit';

/** Questions that are asked with one tap. */
export function Prompts({ questions, onAsk }) {
  const asking = useAction((question) => onAsk(question));
  return (
    <Column gap={6}>
      {questions.map((question) => (
        <Touch
          key={question}
          disabled={asking.isPending}
          onPress={() => asking.mutate(question)}
          style={styles.prompt}
        >
          <Text variant="label" style={styles.text}>
            {question}
          </Text>
          <Icon name="arrow-forward" size={14} />
        </Touch>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1.5,
    borderColor: colors.lavender,
  },
  text: { flexShrink: 1 },
});
