import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

const STAND_INS = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Stand-ins are handed in by a dev entry point.',
};
const APP = { regex: 'mobile-app', message: 'What app and server share lives in core.' };
const SERVER = { regex: 'backend', message: 'What app and server share lives in core.' };
const NODE = { regex: '^node:', message: 'This code runs on phones.' };
const SQL = {
  regex: '^pg$|/(repositories|database)/',
  message: 'Go through the store that is handed in.',
};
const RIDES = {
  regex: '^@seatfolk/|/(repositories|services|store)',
  message: 'This folder knows no ride.',
};
const NATIVE = {
  regex:
    '^(react-native-(maps|passkeys)|expo-(constants|crypto|secure-store|haptics|linking|localization|location|notifications|splash-screen)|@react-native-async-storage/.*)$',
  message: 'Only mobile-app/device imports native-only modules.',
};

function forbid(files, patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // TypeScript checks these itself, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // An import would load it also where its native half is missing.
    files: ['mobile-app/device/passkeys.ts'],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^react-native-passkeys$'] }],
    },
  },
  forbid(['core/**'], [STAND_INS, APP, SERVER, NODE]),
  forbid(['backend/**'], [STAND_INS, APP]),
  forbid(['backend/src/{routes,services,middleware,jobs,push,pages}/**'], [STAND_INS, APP, SQL]),
  forbid(['backend/src/database/**'], [STAND_INS, APP, RIDES]),
  forbid(['mobile-app/**'], [STAND_INS, SERVER, NODE, NATIVE]),
  forbid(['mobile-app/device/**'], [STAND_INS, SERVER, NODE]),
);
