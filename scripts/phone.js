// Runs the sandbox for the local network, and Expo's development server pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { run } from './stamp.js';

const isOnNetwork = ({ family, internal }) => family === 'IPv4' && !internal;
const address =
  process.env.LAN_ADDRESS ?? Object.values(networkInterfaces()).flat().find(isOnNetwork)?.address;
if (!address) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  process.exit(1);
}

const { PORT = '4000', HOST = '0.0.0.0' } = process.env;
const url = `http://${address}:${PORT}`;
const env = { ...process.env, HOST, PORT };
const sandbox = spawn(process.execPath, ['dev/start.js'], {
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.on('exit', () => sandbox.kill());
sandbox.on('exit', (status) => process.exit(status ?? 1));

sandbox.stdout.once('data', () => {
  console.log(`The sandbox is at ${url}. Scan the code below with Expo Go.`);
  run('npm exec --workspace app -- expo start --go --clear', {
    EXPO_PUBLIC_API_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    NOTIFICATIONS: 'local',
    EXPO_NO_TELEMETRY: '1',
  });
  process.exit();
});
