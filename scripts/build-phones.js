import { run } from './stamp.js';

// The JavaScript bundles only. They catch any import that only the web accepts.
run(
  'npm exec --workspace app -- expo export --platform ios --platform android --no-bytecode --output-dir .export',
  {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
);
