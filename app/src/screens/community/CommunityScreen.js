import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OpinionNote } from '../../components/community/OpinionNote';
import { PostList } from '../../components/community/PostList';
import {
  Avatar,
  Column,
  FloatingButton,
  Pills,
  Row,
  Touch,
  optionsFrom,
} from '../../components/kit';
import { useUser } from '../../hooks/useCustomer';
import { space } from '../../theme';

const FEEDS = optionsFrom({ trending: 'Trending', following: 'Following' });

export function CommunityScreen({ navigation, route }) {
  const user = useUser();
  const feed = route.params?.feed === 'following' ? 'following' : 'trending';
  const choose = (name) => navigation.setParams({ feed: name });
  const compose = () => navigation.navigate('Compose');

  const list = useRef(null);
  const posted = route.params?.posted;
  useEffect(() => {
    if (posted) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [posted]);

  const empty = {
    trending: {
      icon: 'chatbubbles-outline',
      title: 'No posts yet',
      message: 'Ask a question, or share what you are watching.',
      action: { label: 'Write the first post', onPress: compose },
    },
    following: {
      icon: 'people-outline',
      title: 'Nothing here yet',
      message: 'Follow people from their profiles, and tickers from their pages.',
      action: { label: 'See Trending', onPress: () => choose('trending') },
    },
  };
  return (
    <Column grow>
      <Row spread style={styles.bar}>
        <Pills label="Feed" options={FEEDS} value={feed} onChange={choose} />
        <Touch
          aria-label="Your profile"
          style={styles.profile}
          onPress={() => navigation.navigate('Profile', { userId: user.id })}
        >
          <Avatar name={user.displayName} size={34} />
        </Touch>
      </Row>
      <PostList
        key={feed}
        ref={list}
        params={{ feed }}
        header={<OpinionNote />}
        empty={empty[feed]}
      />
      <FloatingButton icon="create-outline" label="Write a post" onPress={compose} />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 6, paddingHorizontal: space.gutter },
  profile: { alignItems: 'flex-end' },
});
