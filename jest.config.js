const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'],
};

/** @type {import('jest').Config} */
module.exports = {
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
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/(components|hooks|store|services|lib)/**/*.test.ts?(x)'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/testing/seed.ts',
        '<rootDir>/testing/nativeMocks.ts',
      ],
      transformIgnorePatterns: [
        'node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|@react-navigation|twrnc|i18n-js|make-plural|toastify|@gorhom)',
      ],
    },
  ],
};
