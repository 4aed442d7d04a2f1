const { execFileSync } = require('node:child_process');

// Runs Expo's command line without asking the network for anything.
exports.expo = (args, { env, ...options } = {}) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
