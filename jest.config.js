// These publish only ES modules, JSX or TypeScript.
const UNCOMPILED = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'react-native[^/]*',
  'standard-navigation',
  'toastify-react-native',
];

export default {
  preset: '@react-native/jest-preset',
  roots: ['common', 'dev', 'src', 'test'],
  testMatch: ['<rootDir>/test/{app,native}/**/*.test.{js,jsx}'],
  transform: { '\\.jsx$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  // The first test of a run also compiles React Native.
  testTimeout: 120_000,
};
