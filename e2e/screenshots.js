// Writes the README's screenshots from a temporary sandbox. Usage: npm run screenshots
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { LOGINS } from '../dev/samples/logins.js';
import { createSandbox } from '../dev/sandbox.js';
import { Caller } from '../server/test/support/caller.js';
import { createStorage } from '../server/test/support/storage.js';
import { PHONE, chromiumOptions } from './support/browser.js';
import { Phone } from './support/phone.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../docs/screenshots');
const RENDER_DELAY_MS = 1500;

const NAVIGATION_STEPS = {
  async markets(phone) {
    await phone.open('');
    await phone.sees('S&P 500');
  },
  async stock(phone) {
    await phone.open('stock/AAPL');
    await phone.choose('1Y');
  },
  async review(phone) {
    await phone.open('ticket/AAPL?side=buy&notionalUsd=1');
    await phone.tap('Review order');
    await phone.sees('Capital at risk');
  },
  async assistant(phone) {
    await phone.open('assistant');
    await phone.type('Your question', 'What would one lot of Tencent cost with fees?');
    await phone.tap('Send');
    await phone.sees('would cost');
  },
};

const storage = await createStorage('');
const sandbox = await createSandbox({ ...storage.env, PORT: '0' });
const server = { url: await sandbox.start() };
const browser = await chromium.launch(chromiumOptions());
try {
  // The sample data is seeded in the background after startup.
  await sandbox.context.settle();
  const { email, password } = LOGINS.beginner;
  const session = await new Caller(server).post('/auth/login', { email, password });
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
  const phone = new Phone(page, server);
  await phone.open('', session);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, navigate] of Object.entries(NAVIGATION_STEPS)) {
    await navigate(phone);
    await page.waitForTimeout(RENDER_DELAY_MS);
    const outputPath = join(OUTPUT_DIRECTORY, `${name}.png`);
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(outputPath);
  }
} finally {
  await browser.close();
  await sandbox.stop();
  await storage.remove();
}
