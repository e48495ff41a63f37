import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const outside = (...folders) => ({
  regex: `^(\\.\\./)+(${folders.join('|')})/`,
  message: 'This folder may not import that one. See docs/architecture.md.',
});
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const TOOLING = ['dev', 'bench', 'e2e'];

export default defineConfig([
  globalIgnores(['app/dist', 'app/.expo', 'app/.export', 'data', 'test-results']),
  js.configs.recommended,
  { ignores: ['app/src/**', 'core/src/**'], languageOptions: { globals: globals.node } },
  { files: ['app/**', 'dev/app/**'], extends: [expo] },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 350],
      'no-restricted-globals': ['error', { name: 'parseFloat', message: 'Use core/decimal.' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      ...forbidImports(outside('server', 'app', ...TOOLING), { regex: '^node:' }),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Core has no clock. Take the time as input.' },
        { object: 'Intl', message: 'Hermes is unreliable with Intl.' },
      ],
    },
  },
  {
    files: ['server/**'],
    ignores: ['server/test/**'],
    rules: forbidImports(outside('core', 'app', ...TOOLING)),
  },
  {
    files: ['app/**'],
    ignores: ['app/test/**'],
    rules: forbidImports(outside('core', 'server', ...TOOLING)),
  },
  prettier,
]);
