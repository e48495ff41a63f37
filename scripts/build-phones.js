// Exports the release JavaScript for iOS and Android, and checks what went into it.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './stamp.js';

const EXPORT = join(import.meta.dirname, '../app/.export');
const RELEASE_SOURCE =
  /^\/(app\/(src\/|assets\/|index\.js$|app\.json$)|core\/src\/)|(^|\/)node_modules\//;

const readJson = (file) => JSON.parse(readFileSync(join(EXPORT, file), 'utf8'));

// Hermes's compiler refuses syntax that a phone cannot run. On Linux it exists only for x64.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';
const flags = `--platform ios --platform android --source-maps ${hasHermes ? '' : '--no-bytecode'}`;

run(`npm exec --workspace app -- expo export ${flags} --output-dir .export`, {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://aliquot.example',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
});

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  // Metro's own preludes are not files, and have no path.
  const files = readJson(`${bundle}.map`).sources.filter((source) => source.includes('/'));
  const strays = files.filter((file) => !RELEASE_SOURCE.test(file));
  if (strays.length > 0) {
    console.error(`The ${platform} bundle holds what a release must not:\n${strays.join('\n')}`);
    process.exitCode = 1;
  } else
    console.log(`${platform}: all ${files.length} modules are the app's, core's or libraries'.`);
}
