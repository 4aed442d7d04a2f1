const { getDefaultConfig } = require('expo/metro-config');
const { createRelay } = require('./dev/relay');
const { mountPlatform } = require('./dev/mountPlatform');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the first row does not wait for the other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.server.enhanceMiddleware = (metro) => mountPlatform(createRelay(), metro);

module.exports = config;
