import { ChangePasswordScreen } from './ChangePasswordScreen';
import { CloseAccountScreen } from './CloseAccountScreen';
import { DisclosuresScreen } from './DisclosuresScreen';
import { DisplayNameScreen } from './DisplayNameScreen';
import { EmailAddressScreen } from './EmailAddressScreen';
import { FeeScheduleScreen } from './FeeScheduleScreen';
import { MeScreen } from './MeScreen';
import { PhoneNumberScreen } from './PhoneNumberScreen';

export const tab = { name: 'Me', path: 'me', icon: 'person', component: MeScreen };

export const routes = [
  { name: 'DisplayName', path: 'me/name', component: DisplayNameScreen },
  { name: 'EmailAddress', path: 'me/email', component: EmailAddressScreen },
  { name: 'PhoneNumber', path: 'me/phone', component: PhoneNumberScreen },
  { name: 'ChangePassword', path: 'me/password', component: ChangePasswordScreen },
  { name: 'CloseAccount', path: 'me/close', component: CloseAccountScreen },
  { name: 'FeeSchedule', path: 'fees', component: FeeScheduleScreen },
  { name: 'Disclosures', path: 'disclosures', component: DisclosuresScreen },
];
