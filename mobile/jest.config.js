const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeStandIns.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|.*expo|@react-navigation|@sentry|standard-navigation|uuid))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
