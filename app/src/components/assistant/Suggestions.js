import { useApi } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { Column, Text } from '../kit';
import { Prompts } from './Prompts';

/** Questions that fit the account, and the stock page that the chat was opened from. */
export function Suggestions({ symbol, onAsk }) {
  const { data } = useApi('/ai/suggestions', { accountId: useAccount().id, symbol });
  if (!data) return null;
  return (
    <Column gap={8}>
      <Text variant="caption">Try asking</Text>
      <Prompts questions={data} onAsk={onAsk} />
    </Column>
  );
}
