const NODE_CODE = ['server/**', 'dev/**', 'test/**', 'bench/**', '.ci/**'];
const UI = ['./src/screens', './src/components', './src/navigation'];
const STATE = ['./src/hooks', './src/stores'];

// These crash outside a phone, so only their adapters may import them.
const PHONE_ONLY = [
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-device-info',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-quick-crypto',
];

// Imports run one way: screens, hooks and stores, services, common.
const FORBIDDEN_IMPORTS = [
  {
    target: ['./index.js', './src', './server', './common'],
    from: ['./dev', './test', './bench'],
  },
  { target: ['./index.js', './src', './common'], from: './server' },
  { target: ['./server', './common'], from: './src' },
  { target: STATE, from: UI },
  { target: ['./src/services', './src/native'], from: [...UI, ...STATE] },
  { target: ['./src/*.*', './src/!(native)/**'], from: './src/native' },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['!.ci', '!.eslintrc.cjs', 'android', 'ios', 'vendor'],
  rules: {
    'import/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
  },
  overrides: [
    {
      files: ['index.js', 'src/**', 'common/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', '__DEV__', 'process'],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**'],
      rules: { 'no-restricted-imports': ['error', ...PHONE_ONLY] },
    },
    { files: ['test/app/**', 'test/native/**'], env: { jest: true } },
    { files: [...NODE_CODE, '*.cjs'], env: { node: true } },
  ],
};
