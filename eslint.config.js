const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const developmentCode = {
  regex: '^\\.(.*/)?(dev|test|e2e|bench)/',
  message: 'Production code must not import development or test code.',
};
const serverCode = {
  regex: '^\\.(.*/)?server/',
  message: 'Import the shared rules from src/core/domain.ts.',
};
const deviceLibraries = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-firebase/*',
    'react-native-background-geolocation',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera',
    '**/core/adapters/*',
  ],
  message: 'Use the interface in src/core/interfaces instead.',
};
const featureModules = {
  regex: '^\\..*/modules/',
  message: 'src/core and src/shared must not import a feature module.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  {
    ignores: [
      'server/',
      'android/',
      'ios/',
      'vendor/',
      '**/build/',
      '**/dist/',
      'playwright-report/',
      'test-results/',
      '**/*.generated.ts',
    ],
  },
  ...reactNativeConfig,
  { rules: { 'no-void': 'off', curly: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.js'], [developmentCode, serverCode]),
  restrictImports(
    ['src/**/*.{ts,tsx}'],
    [developmentCode, serverCode, deviceLibraries],
  ),
  restrictImports(
    ['src/{core,shared}/**/*.{ts,tsx}'],
    [developmentCode, serverCode, deviceLibraries, featureModules],
  ),
  restrictImports(
    ['src/core/adapters/**/*.{ts,tsx}'],
    [developmentCode, serverCode, featureModules],
  ),
  restrictImports(['src/core/domain.ts'], [developmentCode]),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/shared/theme/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Take font sizes from the theme.',
        },
        {
          selector: 'Identifier[name="__DEV__"], Literal[value="web"]',
          message:
            'Production code has no branch for development or the preview.',
        },
      ],
    },
  },
];
