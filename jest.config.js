const packagesToTransform = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'immer',
  'react-redux',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/__tests__'],
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    // lucide-react-native ships .mjs files, which the preset does not transform.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${packagesToTransform.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, a file's first render transforms React Native's modules.
  testTimeout: 180_000,
};
