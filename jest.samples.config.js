const { projects } = require('./jest.config');

module.exports = { ...projects[0], displayName: 'samples', testMatch: ['<rootDir>/test/samples.check.js'] };
