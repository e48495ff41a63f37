import { startHarness } from '../../../server/test/support/harness.js';
import { APPLE, CHINA_MOBILE, DBS } from '../../../server/test/support/listings.js';

/** One real server for every suite. Its clock stands still, so its quotes stay fresh. */
export default async function startServer() {
  const harness = await startHarness();
  await harness.list(APPLE, '200');
  await harness.list(CHINA_MOBILE, '80');
  await harness.list(DBS, '50');
  process.env.EXPO_PUBLIC_API_URL = harness.url;
  process.env.FEED_TOKEN = harness.feeder.token;
  globalThis.harness = harness;
}
