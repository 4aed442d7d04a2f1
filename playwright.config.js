const { launchOptions } = require('./dev/chromium');

module.exports = {
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  timeout: 120000,
  expect: { timeout: 10000 },
  reporter: 'dot',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15000,
  },
};
