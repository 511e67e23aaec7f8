const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// Fast Refresh ignores files outside the workspace unless their directories are listed here.
config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../assets'));

module.exports = config;
