const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A bundle has the server's address and the app's version compiled in, and Metro's cache would otherwise keep an earlier build's.
config.cacheVersion += [process.env.EXPO_PUBLIC_API_URL, require('./app.json').expo.version].join();

module.exports = config;
