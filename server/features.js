import * as accounts from './accounts/index.js';
import * as assistant from './assistant/index.js';
import * as auth from './auth/index.js';
import * as autoinvest from './autoinvest/index.js';
import * as books from './books/index.js';
import * as community from './community/index.js';
import * as corporate from './corporate/index.js';
import * as fees from './fees/index.js';
import * as files from './files/index.js';
import * as fix from './fix/index.js';
import * as funding from './funding/index.js';
import * as housekeeping from './housekeeping/index.js';
import * as kyc from './kyc/index.js';
import * as market from './market/index.js';
import * as messaging from './messaging/index.js';
import * as notifications from './notifications/index.js';
import * as office from './office/index.js';
import * as operations from './operations/index.js';
import * as options from './options/index.js';
import * as portfolio from './portfolio/index.js';
import * as research from './research/index.js';
import * as site from './site/index.js';
import * as trading from './trading/index.js';
import * as watchlist from './watchlist/index.js';

/** In order of need: a feature is created after those whose services it uses. */
export const FEATURES = {
  messaging,
  auth,
  notifications,
  files,
  market,
  books,
  accounts,
  trading,
  corporate,
  research,
  options,
  portfolio,
  autoinvest,
  watchlist,
  kyc,
  funding,
  community,
  assistant,
  fees,
  office,
  housekeeping,
  fix,
  operations,
  site,
};
