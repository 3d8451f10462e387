const config = require('../createMetroConfig')(__dirname);

// The export inlines these variables, and Metro's cache would keep the previous build's values.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(settings.sort());

module.exports = config;
