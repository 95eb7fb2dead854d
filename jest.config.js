const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@sayem314',
  '@shopify/flash-list',
  '@exodus/bytes',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

const sharedConfig = {
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          { configFile: false, presets: ['module:@react-native/babel-preset'] },
        ],
      },
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        ...sharedConfig.setupFilesAfterEnv,
        '<rootDir>/test/setup/screens.ts',
      ],
    },
  ],
};
