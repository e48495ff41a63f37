import { MeScreen } from './MeScreen';

export const tab = { name: 'Me', path: 'me', icon: 'person', component: MeScreen };
