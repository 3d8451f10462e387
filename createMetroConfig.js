const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Packages with their own node_modules, which the app never imports. */
const IGNORED_DIRECTORIES = ['server', 'bench'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Returns the Metro configuration for the entry point in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('wasm');
  config.resolver.blockList.push(...IGNORED_DIRECTORIES.map(createDirectoryPattern));
  // The default leaves one core unused, which is half of a small CI machine.
  if (process.env.CI) config.maxWorkers = availableParallelism();
  return config;
};
