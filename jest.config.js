const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...rest] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.js'],
    transformIgnorePatterns: [ignored.replace('(?!(', '(?!(p-limit|yocto-queue|entities|'), ...rest],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120000 };
