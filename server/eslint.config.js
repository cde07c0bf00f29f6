import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/__tests__/**'];

export default defineConfig(
  globalIgnores(['**/dist/', 'data/', '**/*.generated.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**', 'migrations/**', 'live-page/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\..*/(dev|test|bench)/',
              message:
                'Production code must not import development or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|libphonenumber-js)',
              message:
                'The only package that the domain may import is libphonenumber-js.',
            },
            {
              regex:
                '\\.\\./(\\.\\./|(modules|database|plugins|schemas|region-import)/|(app|clock|config|context|errors|logger|services|tokens|worker)\\.ts)',
              message: 'The domain must not import the rest of the server.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'process',
        'Buffer',
        'fetch',
        'setTimeout',
        'setInterval',
        'console',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'The domain takes the time as a parameter.',
        },
      ],
    },
  },
);
