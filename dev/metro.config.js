const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /\/(\.dev-data|server\/node_modules|test-results|screenshots)\//,
];
// expo-sqlite loads a `.wasm` asset in the browser.
config.resolver.assetExts.push('wasm');
// With `experimentalImportSupport` enabled, class-validator's re-exports are undefined at run time.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
