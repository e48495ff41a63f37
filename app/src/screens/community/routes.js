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
  component: CommunityScreen,
};

export const routes = [
  { name: 'Post', path: 'post/:postId', component: PostScreen },
  {
    name: 'Compose',
    path: 'compose',
    component: ComposeScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'Profile', path: 'people/:userId', component: ProfileScreen },
  { name: 'Follows', path: 'following', component: FollowsScreen },
  { name: 'BlockedPeople', path: 'blocked', component: BlockedPeopleScreen },
];
