import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { usePages } from '../../hooks/useApi';
import { formatAgo } from '../../utils/time';
import { Button, Card, Column, Loaded, Row, Section, Text } from '../kit';
import { NewsArt } from './NewsArt';
import { SampleTag } from './SampleTag';

function Story({ article, isLead }) {
  const navigation = useNavigation();
  const { id, headline, summary, source, publishedAt } = article;
  return (
    <Card onPress={() => navigation.navigate('Article', { id })} style={styles.card}>
      {isLead && <NewsArt id={id} />}
      <Row gap={12}>
        <Column grow gap={4}>
          <Text variant={isLead ? 'heading' : 'strong'} numberOfLines={3}>
            {headline}
          </Text>
          {isLead && summary !== '' && (
            <Text variant="caption" numberOfLines={3}>
              {summary}
            </Text>
          )}
        </Column>
        {!isLead && <NewsArt id={id} style={styles.thumbnail} />}
      </Row>
      <Row gap={6}>
        <SampleTag of={[article]} />
        <Text variant="fine" numberOfLines={1} grow>
          {source} · {formatAgo(publishedAt)}
        </Text>
      </Row>
    </Card>
  );
}

/** The news of a `market`, which leads with a large story, or of a `symbol`. */
export function NewsSection({ market, symbol }) {
  const query = usePages('/news', market ? { market, limit: 8 } : { symbol, limit: 4 });
  const storyOf = (article, index) => (
    <Story key={article.id} article={article} isLead={Boolean(market) && index === 0} />
  );
  return (
    <Section title="News">
      <Loaded query={query}>
        {(articles) =>
          articles.length > 0 ? articles.map(storyOf) : <Text color="grey">No news yet.</Text>
        }
      </Loaded>
      {query.hasNextPage && (
        <Button
          kind="link"
          label="More news"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, borderRadius: 18 },
  thumbnail: { width: 90, height: 62 },
});
