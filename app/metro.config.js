const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SERVICE = path.join(__dirname, 'src/services/notifications/service.js');
const LOCAL_SERVICE = path.join(__dirname, '../dev/app/local-notifications.js');

const config = getDefaultConfig(__dirname);

// A release bundle never takes the local service, whatever the setting says.
if (process.env.NOTIFICATIONS === 'local') {
  config.watchFolders.push(path.dirname(LOCAL_SERVICE));
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    return context.dev && found.filePath === SERVICE
      ? { ...found, filePath: LOCAL_SERVICE }
      : found;
  };
}

module.exports = config;
