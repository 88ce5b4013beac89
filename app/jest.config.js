const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/__tests__/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // These packages ship only ES modules, or Flow.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@reduxjs|react-redux|immer|uuid|@formatjs))',
  ],
});

// The first test of a run also waits for Babel to compile the app.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 };
