import { test as base, expect } from '@playwright/test';
import { startHarness } from '../../server/test/support/harness.js';
import { NEW_YORK_OPEN } from '../../server/test/support/listings.js';
import { Phone } from './phone.js';

// The browser's own notes on a refusal or a lost connection, both of which tests bring about.
const NETWORK_NOTE = /^Failed to load resource|^WebSocket connection to/;

export { expect };

/** Each test has its own `harness`, and a `phone` that must end accessible and with a clean console. */
export const test = base.extend({
  at: [NEW_YORK_OPEN, { option: true }],

  async harness({ at }, provide) {
    const harness = await startHarness({ at });
    await provide(harness);
    await harness.stop();
  },

  async phone({ page, harness }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      const isBad = ['error', 'warning'].includes(message.type());
      if (isBad && !NETWORK_NOTE.test(message.text())) complaints.push(message.text());
    });
    const phone = new Phone(page, harness);
    await provide(phone);
    await phone.isAccessible();
    expect(complaints).toEqual([]);
  },
});
