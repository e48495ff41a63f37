import { ChangePasswordScreen } from './ChangePasswordScreen';
import { CloseAccountScreen } from './CloseAccountScreen';
import { DisclosuresScreen } from './DisclosuresScreen';
import { DisplayNameScreen } from './DisplayNameScreen';
import { EmailAddressScreen } from './EmailAddressScreen';
import { FeeScheduleScreen } from './FeeScheduleScreen';
import { MeScreen } from './MeScreen';
import { PhoneNumberScreen } from './PhoneNumberScreen';

export const tab = { name: 'Me', path: 'me', icon: 'person', getComponent: () => MeScreen };

export const routes = [
  { name: 'DisplayName', path: 'me/name', getComponent: () => DisplayNameScreen },
  { name: 'EmailAddress', path: 'me/email', getComponent: () => EmailAddressScreen },
  { name: 'PhoneNumber', path: 'me/phone', getComponent: () => PhoneNumberScreen },
  { name: 'ChangePassword', path: 'me/password', getComponent: () => ChangePasswordScreen },
  { name: 'CloseAccount', path: 'me/close', getComponent: () => CloseAccountScreen },
  { name: 'FeeSchedule', path: 'fees', getComponent: () => FeeScheduleScreen },
  { name: 'Disclosures', path: 'disclosures', getComponent: () => DisclosuresScreen },
];
