import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { CommunityScreen } from './CommunityScreen';
import { ComposeScreen } from './ComposeScreen';
import { FollowsScreen } from './FollowsScreen';
import { PostScreen } from './PostScreen';
import { ProfileScreen } from './ProfileScreen';

export const tab = {
  name: 'Community',
  path: 'community',
  icon: 'people',
  getComponent: () => CommunityScreen,
};

export const routes = [
  { name: 'Post', path: 'post/:postId', getComponent: () => PostScreen },
  {
    name: 'Compose',
    path: 'compose',
    getComponent: () => ComposeScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'Profile', path: 'people/:userId', getComponent: () => ProfileScreen },
  { name: 'Follows', path: 'following', getComponent: () => FollowsScreen },
  { name: 'BlockedPeople', path: 'blocked', getComponent: () => BlockedPeopleScreen },
];
