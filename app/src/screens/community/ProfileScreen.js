import { OpinionNote } from '../../components/community/OpinionNote';
import { PostList } from '../../components/community/PostList';
import { ProfileCard } from '../../components/community/ProfileCard';
import { Column, Empty, Loaded, Screen } from '../../components/kit';
import { useRefreshControl } from '../../components/kit/useRefreshControl';
import { refreshCommunity } from '../../hooks/community/people';
import { useApi } from '../../hooks/useApi';
import { useUser } from '../../hooks/useCustomer';

const BLOCKED = {
  icon: 'ban-outline',
  title: 'You blocked this person',
  message: 'Unblock them to see their posts.',
};
const NO_POSTS = { icon: 'chatbubbles-outline', title: 'No posts yet' };

export function ProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const isOwn = useUser().id === userId;
  const query = useApi(`/people/${encodeURIComponent(userId)}`, undefined, { staleTime: 0 });
  const refreshControl = useRefreshControl(refreshCommunity);
  const action = isOwn && { label: 'Write a post', onPress: () => navigation.navigate('Compose') };

  const renderProfile = (profile) => (
    <PostList
      params={{ authorId: userId }}
      refreshControl={refreshControl}
      empty={profile.isBlocked ? BLOCKED : { ...NO_POSTS, action }}
      header={
        <Column gap={12}>
          <ProfileCard profile={profile} isOwn={isOwn} />
          <OpinionNote />
        </Column>
      }
    />
  );
  return (
    <Screen title={isOwn ? 'Your profile' : 'Profile'} scroll={false}>
      {query.error?.status === 404 ? (
        <Empty
          icon="person-outline"
          title="This profile is not available"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <Loaded query={query}>{renderProfile}</Loaded>
      )}
    </Screen>
  );
}
