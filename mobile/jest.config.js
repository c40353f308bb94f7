const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeStandIns.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|.*expo|@react-navigation|@sentry|standard-navigation|uuid))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 120_000,
  maxWorkers: 2,
};
