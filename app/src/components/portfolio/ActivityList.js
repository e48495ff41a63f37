import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { usePages } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { exportCsv } from '../../services/export-file';
import { Button, List, Row, Text } from '../kit';
import { ActivityEntry } from './ActivityEntry';

// Years of activity make a file of many megabytes.
const EXPORT_TIMEOUT_MS = 120_000;
// Excel needs it to read UTF-8, and decoding the reply drops the server's.
const BYTE_ORDER_MARK = '\uFEFF';

const EMPTY = {
  icon: 'list-outline',
  title: 'No activity yet',
  message: 'Every deposit, trade, fee and dividend will be listed here.',
};

const renderEntry = (entry) => <ActivityEntry entry={entry} />;

export function ActivityList() {
  const { id: accountId, kind } = useAccount();
  const query = usePages('/activity', { accountId });
  const download = useAction(async () => {
    const options = { timeout: EXPORT_TIMEOUT_MS };
    const csv = await api.get('/activity.csv', { accountId }, options);
    await exportCsv(`aliquot-${kind}-activity.csv`, BYTE_ORDER_MARK + csv.trimStart());
  });
  const header = query.data?.length > 0 && (
    <Row spread>
      <Text variant="caption" grow>
        Every movement of cash
      </Text>
      <Button
        kind="link"
        icon="download-outline"
        label="Export CSV"
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
    </Row>
  );
  return <List query={query} header={header || null} renderRow={renderEntry} empty={EMPTY} />;
}
