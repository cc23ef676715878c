const ES_MODULE_PACKAGES = [
  '@exodus',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@dr.pogodin',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`];

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/src/{config,core}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/core/device/'],
      // Global lookups in Jest's sandbox would dominate the solver's running time.
      sandboxInjectedGlobals: ['Math', 'Infinity'],
      transformIgnorePatterns,
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/src/{components,core/device}/**/*.test.{ts,tsx}',
        '<rootDir>/test/phone/**/*.test.{ts,tsx}',
      ],
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/phone/installNativeModules.ts',
      ],
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.mp3$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns,
    },
  ],
};
