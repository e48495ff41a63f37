const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SERVER_ADDRESS = path.join(__dirname, 'src/api/server-address.js');
const SERVICE = path.join(__dirname, 'src/services/notifications/service.js');
const LOCAL_SERVICE = path.join(__dirname, '../dev/app/local-notifications.js');

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const wantsLocalService = process.env.NOTIFICATIONS === 'local';

/** Both platforms block plain HTTP in a release, where the app would only ever say "offline". */
function checkServerUrl({ dev }) {
  const schemes = dev ? ['https://', 'http://'] : ['https://'];
  if (URL.canParse(serverUrl) && schemes.some((scheme) => serverUrl.startsWith(scheme))) return;
  throw new Error(
    `Set EXPO_PUBLIC_API_URL to the server's address, beginning with ${schemes.join(' or ')}`,
  );
}

const config = getDefaultConfig(__dirname);

// Metro's cache would otherwise keep the address of an earlier build.
config.cacheVersion += serverUrl;
if (wantsLocalService) config.watchFolders.push(path.dirname(LOCAL_SERVICE));

// Inline requires evaluate each module at its first use instead of at startup.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  if (found.filePath === SERVER_ADDRESS) checkServerUrl(context);
  // A release bundle never takes the local service, whatever the setting says.
  const isLocal = wantsLocalService && context.dev && found.filePath === SERVICE;
  return isLocal ? { ...found, filePath: LOCAL_SERVICE } : found;
};

module.exports = config;
