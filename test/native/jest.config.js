module.exports = {
  displayName: 'native',
  testEnvironment: 'node',
  globalSetup: '<rootDir>/runPrebuild.js',
  transform: {},
  // An export with an empty Metro cache takes several minutes.
  testTimeout: 900_000,
};
