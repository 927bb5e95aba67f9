const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A bundle has the server's address and the app's version compiled in, and Metro's cache would otherwise keep an earlier build's.
config.cacheVersion += [process.env.EXPO_PUBLIC_API_URL, require('./app.json').expo.version].join();

// Inline requires run a module when it is first used, so launch runs only what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
