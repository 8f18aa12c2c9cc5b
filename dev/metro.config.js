const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.resolve(__dirname, '..');

// expo-sqlite loads SQLite as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(repositoryRoot);
config.resolver.blockList = [config.resolver.blockList, /[\\/]backend[\\/].*/].flat();

module.exports = config;
