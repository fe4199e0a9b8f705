const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /\/(\.dev-data|server\/node_modules|test-results|screenshots)\//,
];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// With the default, class-validator's re-exports are undefined and the page stays blank.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
