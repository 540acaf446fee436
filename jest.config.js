// A time zone with daylight saving time, so that date arithmetic on local instants is tested across its transitions.
process.env.TZ = 'America/New_York';

function createProject(platform, { testMatch, testPathIgnorePatterns = [] }) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/', ...testPathIgnorePatterns],
    modulePathIgnorePatterns: ['<rootDir>/output/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    // lucide-react-native resolves to .mjs files under the react-native export condition.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|lucide-react-native|@notifee))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a cold run also transforms React Native.
  testTimeout: 120_000,
  projects: [
    createProject('ios', { testMatch: ['**/*.test.js'], testPathIgnorePatterns: ['\\.android\\.test\\.js$'] }),
    createProject('android', { testMatch: ['**/*.android.test.js'] }),
  ],
};
