const appProjects = ['ios', 'android'].map((platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/'],
  resolver: '<rootDir>/test/support/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  // Date code runs west of UTC on one preset and east of UTC on the other.
  testEnvironmentOptions: { timeZone: platform === 'ios' ? 'America/Sao_Paulo' : 'Asia/Jakarta' },
}));

// These tests generate both native projects, so they run once and need no React Native preset.
const nativeProject = { displayName: 'Native', roots: ['<rootDir>/test/native'] };

module.exports = { testTimeout: 60_000, projects: [...appProjects, nativeProject] };
