import { useNavigation } from '@react-navigation/native';
import { usePosts } from '../../hooks/community/posts';
import { useApi } from '../../hooks/useApi';
import { Button, Loaded, Row, Section, Text } from '../kit';
import { FollowButton } from './FollowButton';
import { OpinionNote } from './OpinionNote';
import { PostCard } from './PostCard';

const POSTS_AT_A_TIME = 3;

/** The community's part of a stock page. */
export function TickerPosts({ symbol }) {
  const navigation = useNavigation();
  const { query, rows } = usePosts({ symbol, limit: POSTS_AT_A_TIME });
  const follows = useApi('/follows', { symbol }).data;
  const renderPosts = () =>
    rows.length > 0 ? (
      rows.map((post) => <PostCard key={post.id} post={post} />)
    ) : (
      <Text color="grey">Nobody has posted about {symbol} yet.</Text>
    );
  return (
    <Section
      title="Community"
      action={
        follows && <FollowButton symbol={symbol} isFollowed={follows.length > 0} kind="link" />
      }
    >
      <Loaded query={query}>{renderPosts}</Loaded>
      <Row>
        <Button
          small
          grow
          kind="quiet"
          label="Write a post"
          onPress={() => navigation.navigate('Compose', { symbol })}
        />
        {query.hasNextPage && (
          <Button
            small
            grow
            kind="quiet"
            label="More posts"
            busy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </Row>
      <OpinionNote />
    </Section>
  );
}
