const { getDefaultConfig } = require('expo/metro-config');
const { parseApiUrl } = require('./src/api/api-url.ts');

// The URL is compiled into the bundle, so a release without a valid one would build and then crash at launch.
if (process.env.NODE_ENV === 'production') parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });

const config = getDefaultConfig(__dirname);

// Babel's module transform, which is React Native's default, gives 0.2 MB less bytecode than Expo's.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
