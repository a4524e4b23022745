const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');
// The address is compiled in, so output cached under another address must not be reused.
config.cacheVersion = process.env.EXPO_PUBLIC_FEEDBACK_URL ?? '';

module.exports = withNativeWind(config, {
  input: './src/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
