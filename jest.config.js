// Packages that ship only ES modules, or React Native's Flow and JSX.
const UNCOMPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '(lucide-)?react-native[^/]*',
  'd3-[^/]*',
  'diff',
  'entities',
  'js-yaml',
  'markdown-it',
  'mobx[^/]*',
  'nanoid',
  'syllable',
];

const SHARED_OPTIONS = {
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
};

const createPhoneProject = platformName => ({
  ...SHARED_OPTIONS,
  displayName: platformName,
  preset: '@react-native/jest-preset',
  haste: {
    defaultPlatform: platformName,
    platforms: ['android', 'ios', 'native'],
  },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/phone/support/native_modules.js'],
  testMatch: [
    '<rootDir>/__tests__/phone/*.test.js',
    `<rootDir>/__tests__/phone/${platformName}/*.test.js`,
  ],
});

module.exports = {
  // Covers the first, uncached Babel transform of React Native.
  testTimeout: 60_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/phone/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
