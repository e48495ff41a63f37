import { api } from '../../api/client';
import { queryClient } from '../../api/query-client';
import { useAction } from '../../hooks/useAction';
import { keyOf, refresh, usePages } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { usePostOnce } from '../../hooks/usePostOnce';
import { useServerEvent } from '../../hooks/useServerEvent';

const QUESTIONS = '/ai/questions';
const PAGE_SIZE = 20;
// Answers come over the socket. This finds them when it is down and HTTP is not.
const POLL_MS = 3000;

const isGenerating = ({ status }) => status === 'generating';
const pollWhileGenerating = ({ state }) => state.data?.pages[0].rows.some(isGenerating) && POLL_MS;

/** The current account's questions, newest first, and how to `ask` another from a `symbol`'s page. */
export function useChat(symbol) {
  const accountId = useAccount().id;
  const params = { accountId, limit: PAGE_SIZE };
  const history = usePages(QUESTIONS, params, { refetchInterval: pollWhileGenerating });
  const post = usePostOnce(QUESTIONS);

  // A question from another stock's page begins a new conversation.
  const latest = history.data?.[0];
  const latestId = !symbol || latest?.symbol === symbol ? latest?.id : undefined;

  async function ask(question, parentId = latestId) {
    await post({ question, accountId, symbol, parentId });
    await history.refetch();
  }
  return { history, ask };
}

export const useRetry = (id) =>
  useAction(() => api.post(`${QUESTIONS}/${id}/retry`).then(() => refresh(QUESTIONS)));

/** Keeps the history current while the customer is elsewhere in the app. */
export function AnswerListener() {
  useServerEvent('ai.done', (record) => {
    queryClient.setQueryData(keyOf(`${QUESTIONS}/${record.id}`), record);
    queryClient.invalidateQueries({ queryKey: [QUESTIONS] });
  });
  return null;
}
