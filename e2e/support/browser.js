import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-SG',
  timezoneId: 'Asia/Singapore',
};

const QUIET =
  'disable-gpu disable-quic no-first-run disable-background-networking disable-component-update disable-sync';

const onPath = (name) =>
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);

/** Launches the system's Chromium, or the browser that CHROMIUM_PATH names. */
export const chromiumOptions = () => ({
  executablePath: process.env.CHROMIUM_PATH ?? onPath('chromium'),
  args: QUIET.split(' ').map((flag) => `--${flag}`),
});
