// Runs the sandbox for the local network, and Expo's development server pointed at it.
// Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { createSandbox } from '../dev/sandbox.js';
import { localUrlOf } from '../dev/stand-ins/this-machine.js';
import { runServer } from '../server/run-server.js';

const APP = fileURLToPath(new URL('../app', import.meta.url));
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tap|wg|tailscale)/i;

const networkAddress = () =>
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const address = process.env.LAN_ADDRESS ?? networkAddress();
if (!address) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  process.exit(1);
}

function startExpo(sandboxUrl) {
  const url = `http://${address}:${new URL(sandboxUrl).port}`;
  console.log(`
The phone will reach the sandbox at ${url}. If that is the wrong network, set LAN_ADDRESS.
Logins and codes are at ${localUrlOf(sandboxUrl)}/dev. Scan the code below with Expo Go.
`);
  const env = {
    ...process.env,
    EXPO_PUBLIC_API_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    NOTIFICATIONS: process.env.NOTIFICATIONS ?? 'local',
    EXPO_NO_TELEMETRY: '1',
  };
  const options = { cwd: APP, env, stdio: 'inherit', shell: process.platform === 'win32' };
  const expo = spawn('expo', ['start', '--go', ...process.argv.slice(2)], options);
  process.on('exit', () => expo.kill());
  expo.on('exit', (status) => process.exit(status ?? 0));
}

await runServer(() => createSandbox({ HOST: '0.0.0.0', ...process.env }), startExpo);
