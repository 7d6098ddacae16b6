// `.test.ts` files run once in Node. `.test.tsx` files and adapter tests run on both phone presets.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reactvision',
  '@reduxjs',
  'immer',
  'react-redux',
  'three',
  'standard-navigation',
];

const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
    // As in Metro, use the sources: the worklets plugin misses gesture callbacks in the CommonJS build.
    '^react-native-gesture-handler$': `${GESTURE_HANDLER_SOURCE}/index`,
    '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
    '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
    '^three$': '<rootDir>/node_modules/three/build/three.module.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneEnvironment.tsx'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/native/'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNodeEnvironment.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
