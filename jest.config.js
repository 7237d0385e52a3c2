// Rules and services run on plain Node. Tests named *.native.test.* need
// React Native's own modules and get its preset.

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.'],
      transform: { '\\.(ts|m?js)$': '@swc/jest' },
      transformIgnorePatterns: [
        '/node_modules/(?!chinese-conv|porter2|geolib|ngraph)',
      ],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.native.test.ts?(x)'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }],
      },
    },
  ],
};
