module.exports = {
  roots: ['<rootDir>/test/unit'],
  testEnvironment: '<rootDir>/test/support/sqliteEnvironment.js',
  testTimeout: 30000,
};
