import * as assistant from '../screens/assistant/routes';
import * as autoinvest from '../screens/autoinvest/routes';
import * as community from '../screens/community/routes';
import * as funding from '../screens/funding/routes';
import * as inbox from '../screens/inbox/routes';
import * as kyc from '../screens/kyc/routes';
import * as markets from '../screens/markets/routes';
import * as me from '../screens/me/routes';
import * as options from '../screens/options/routes';
import * as ticket from '../screens/ticket/routes';
import * as trade from '../screens/trade/routes';
import * as watchlist from '../screens/watchlist/routes';

// Tabs and header buttons appear in this order.
const FEATURES = [
  markets,
  watchlist,
  trade,
  ticket,
  options,
  autoinvest,
  funding,
  community,
  me,
  kyc,
  assistant,
  inbox,
];

const gather = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);

/** `{name, path, icon, getComponent}`. A screen's modules load when `getComponent` is first called. */
export const TABS = gather('tab');
/** `{name, path, getComponent, options?, needsNoAccount?}`: screens that open over the tabs. */
export const ROUTES = gather('routes');
/** Components at the right of the header. */
export const HEADER_BUTTONS = gather('HeaderButton');
/** Components that draw nothing, and stay mounted while someone is signed in. */
export const LISTENERS = gather('Listener');
