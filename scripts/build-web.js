import { run, whenStale } from './stamp.js';

// npm runs this as `prepare` after each install, so that a package made from git holds the web app.
if (process.env.SKIP_WEB_BUILD) process.exit();

const sources = [
  'app/src',
  'app/assets',
  'app/public',
  'app/app.json',
  'app/metro.config.js',
  'core/src',
  'package-lock.json',
];

whenStale({ stamp: 'app/dist/.built', sources }, () => {
  console.log('Building the web app. The first build takes about a minute.');
  run('npm exec --workspace app -- expo export --platform web', {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
});
