import { checkQuestion } from '@aliquot/core/questions';
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Composer } from '../../components/assistant/Composer';
import { Conversation } from '../../components/assistant/Conversation';
import { useChat } from '../../components/assistant/useChat';
import { Loaded, Screen } from '../../components/kit';
import { useMarkRead, useUnreadCount } from '../../hooks/notifications';
import { useApi } from '../../hooks/useApi';
import { useForm } from '../../hooks/useForm';
import { confirm } from '../../store/dialog';
import { ruledBy } from '../../utils/forms';

const DISCARD = {
  title: 'Discard your question?',
  message: 'It has not been sent.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep typing',
  isDestructive: true,
};

/** Clears the badge while the chat shows, and tells whether an answer was waiting when it opened. */
function useWaitingAnswers() {
  const unread = useUnreadCount('ai_answer');
  const [wasWaiting] = useState(unread > 0);
  const { mutate: markRead } = useMarkRead();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && unread > 0) markRead({ kind: 'ai_answer' });
  }, [isFocused, unread, markRead]);
  return wasWaiting;
}

/** Oldest first. A notification may open a question from another account, or from long ago. */
function useRecords(newestFirst = [], questionId) {
  const options = { enabled: Boolean(questionId) };
  const { data: opened } = useApi(`/ai/questions/${questionId}`, undefined, options);
  const isMissing = opened && !newestFirst.some(({ id }) => id === opened.id);
  return [...newestFirst, ...(isMissing ? [opened] : [])].reverse();
}

export function AssistantScreen({ navigation, route }) {
  const { symbol, question = '', questionId } = route.params ?? {};
  const chat = useChat(symbol);
  const records = useRecords(chat.history.data, questionId);
  const wasWaiting = useWaitingAnswers();
  const [hasAsked, setHasAsked] = useState(false);

  async function ask(text, parentId) {
    await chat.ask(text, parentId);
    navigation.setParams({ questionId: undefined, question: undefined });
    setHasAsked(true);
  }

  const form = useForm({
    initialValues: { question },
    rules: { question: ruledBy(checkQuestion) },
    async onSubmit(values, { resetForm }) {
      await ask(values.question);
      resetForm({ values: { question: '' } });
      Keyboard.dismiss();
    },
  });

  const typed = form.values.question.trim();
  usePreventRemove(typed !== '' && typed !== question && !form.isSubmitting, async ({ data }) => {
    if (await confirm(DISCARD)) navigation.dispatch(data.action);
  });

  return (
    <Screen
      title="Assistant"
      subtitle={symbol}
      scroll={false}
      footer={
        <Composer form={form} placeholder={symbol ? `Ask about ${symbol}` : 'Ask a question'} />
      }
    >
      <Loaded query={chat.history}>
        {() => (
          <Conversation
            history={chat.history}
            records={records}
            focusId={questionId ?? (hasAsked || wasWaiting ? records.at(-1)?.id : undefined)}
            symbol={symbol}
            onAsk={ask}
          />
        )}
      </Loaded>
    </Screen>
  );
}
