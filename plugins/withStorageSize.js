const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android's AsyncStorage refuses writes past 6 MB unless this Gradle property raises the ceiling.
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return mod;
  });
