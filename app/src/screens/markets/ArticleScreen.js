import { Linking, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Disclosure,
  Loaded,
  Notice,
  Screen,
  Section,
  Text,
  showFailure,
} from '../../components/kit';
import { NewsArt } from '../../components/markets/NewsArt';
import { InstrumentRow } from '../../components/quotes/InstrumentRow';
import { instrumentPath } from '../../hooks/markets';
import { useApi } from '../../hooks/useApi';
import { formatMoment } from '../../utils/time';

const MOST_MENTIONS = 8;

function Mention({ symbol }) {
  const { data } = useApi(instrumentPath(symbol));
  return data ? <InstrumentRow instrument={data} /> : null;
}

function Article({ article }) {
  const { id, headline, summary, body, url, source, publishedAt, symbols, isSample } = article;
  return (
    <>
      <NewsArt id={id} />
      <Column gap={4}>
        <Text variant="title" role="heading" aria-level={2} selectable>
          {headline}
        </Text>
        <Text variant="caption">{`${source} · ${formatMoment(publishedAt)}`}</Text>
      </Column>
      {isSample && (
        <Notice tone="warning" icon="flask">
          This is a sample story. It reports no real event.
        </Notice>
      )}
      <Text weight={500} selectable style={styles.prose}>
        {summary}
      </Text>
      {body?.split(/\n\s*\n/).map((paragraph, place) => (
        <Text key={place} selectable style={styles.prose}>
          {paragraph.trim()}
        </Text>
      ))}
      {url && (
        <Button
          small
          kind="quiet"
          icon="open-outline"
          label={`Read at ${source}`}
          onPress={() => Linking.openURL(url).catch(showFailure)}
        />
      )}
      {symbols.length > 0 && (
        <Section title="In this story">
          {symbols.slice(0, MOST_MENTIONS).map((symbol) => (
            <Mention key={symbol} symbol={symbol} />
          ))}
        </Section>
      )}
      <Disclosure />
    </>
  );
}

export function ArticleScreen({ route }) {
  const query = useApi(`/news/${encodeURIComponent(route.params.id)}`);
  return (
    <Screen title="News" onRefresh={query.refetch}>
      <Loaded query={query}>{(article) => <Article article={article} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ prose: { fontSize: 15, lineHeight: 25 } });
