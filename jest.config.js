const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'],
};

const reactNative = {
  ...shared,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/seed.ts',
    '<rootDir>/testing/nativeMocks.ts',
  ],
  transformIgnorePatterns: [
    'node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|@react-navigation|twrnc|i18n-js|make-plural|toastify)',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // Only there to end a test that hangs: no result depends on the machine's speed.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/(domain|content|constants|scripts)/**/*.test.ts'],
      transform: { '\\.ts$': 'babel-jest' },
      setupFiles: ['<rootDir>/testing/seed.ts'],
    },
    {
      ...reactNative,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/(components|hooks|store|services|lib)/**/*.test.ts?(x)'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...reactNative,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/testing/phone/*.test.ts'],
    })),
  ],
};
