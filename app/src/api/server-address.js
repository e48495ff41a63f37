// Fixed when the app is bundled. `metro.config.js` refuses an address that a phone could not use.
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
