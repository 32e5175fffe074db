import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const STAND_INS = {
  regex: '(^|/)(dev|test)/',
  message: 'Stand-ins are handed in by an entry point in dev/ or test/.',
};

/** Keeps imports running one way. */
const forbid = (files, regex, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, { regex, message }] }] },
});

export default defineConfig([
  globalIgnores(['app/dist/', 'app/android/', 'app/ios/', '**/.expo/', '.cache/']),
  js.configs.recommended,
  { ignores: ['app/**'], languageOptions: { globals: globals.node } },
  { files: ['app/**/*.js', 'test/screens/**/*.js'], extends: [expo] },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  { files: ['test/browser/**', 'dev/bench/**'], languageOptions: { globals: globals.browser } },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  // The resolver cannot read a package's "exports"; the bundler checks these imports.
  {
    files: ['app/**/*.js', 'test/screens/**/*.js'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@corktally/rules/'] }] },
  },
  forbid(['rules/**'], '^\\.\\./', 'Rules stand alone.'),
  forbid(['server/**'], '/app/', 'The server shares code with the app through rules/.'),
  forbid(['server/services/**'], '/(app|routes|middleware)/|^express$', 'Services know no HTTP.'),
  forbid(['app/**'], '/server/', 'The app shares code with the server through rules/.'),
  forbid(
    ['app/src/services/**'],
    '^(react|expo)|/(server|screens|components|context|hooks|navigation)/',
    'Services know no React; what they need of the phone is handed in.',
  ),
]);
