module.exports = {
  roots: ['<rootDir>/test/unit'],
  testEnvironment: '<rootDir>/test/support/sqliteEnvironment.js',
  transformIgnorePatterns: ['node_modules/(?!@exodus/bytes)'],
  testTimeout: 30000,
};
