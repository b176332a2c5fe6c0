const { getDefaultConfig } = require('expo/metro-config');
const { parseApiUrl } = require('./src/api/api-url.ts');

// The URL is compiled into the bundle, so a release without a valid one would build and then crash at launch.
if (process.env.NODE_ENV === 'production') parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });

module.exports = getDefaultConfig(__dirname);
