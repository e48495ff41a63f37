import { formatDate } from '@aliquot/core/dates';
import { useState } from 'react';
import { Linking } from 'react-native';
import { instrumentPath } from '../../hooks/markets';
import { useApi } from '../../hooks/useApi';
import { Button, Card, Column, Icon, Loaded, Row, Section, Text, showFailure } from '../kit';
import { SampleTag } from '../markets/SampleTag';

const SHOWN_AT_FIRST = 3;

function Filing({ filing: { form, title, summary, url, filedOn } }) {
  const link = url && { role: 'link', onPress: () => Linking.openURL(url).catch(showFailure) };
  return (
    <Card {...link}>
      <Row gap={12}>
        <Icon name="document-text-outline" size={22} />
        <Column grow>
          <Text variant="strong">{title}</Text>
          <Text variant="fine">{`${form} · ${formatDate(filedOn)}`}</Text>
        </Column>
        {url && <Icon name="open-outline" size={18} color="grey" />}
      </Row>
      {Boolean(summary) && <Text variant="caption">{summary}</Text>}
    </Card>
  );
}

export function Filings({ symbol }) {
  const query = useApi(`${instrumentPath(symbol)}/filings`);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const listOf = (filings) =>
    filings.length > 0 ? (
      filings.slice(0, shown).map((filing) => <Filing key={filing.id} filing={filing} />)
    ) : (
      <Text color="grey">No filings yet.</Text>
    );
  return (
    <Section title="Filings" action={<SampleTag of={query.data ?? []} />}>
      <Loaded query={query}>{listOf}</Loaded>
      {query.data?.length > shown && (
        <Button kind="link" label="More filings" onPress={() => setShown(Infinity)} />
      )}
    </Section>
  );
}
