import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const PRODUCTION_PATHS = ['./index.js', './app', './functions', './scripts'];
const VIEW_PATHS = ['./app/screens', './app/components', './app/navigation'];

// Imports run one way: screens → hooks and store → services → domain.
const FORBIDDEN_IMPORTS = [
  { target: PRODUCTION_PATHS, from: ['./dev', './test', './bench'] },
  { target: './dev', from: ['./test', './bench'] },
  { target: './app', from: './functions/src' },
  { target: './functions', from: './app' },
  { target: './functions/domain', from: './functions/src' },
  { target: VIEW_PATHS, from: './app/services' },
  { target: './app/components', from: './app/screens' },
  { target: ['./app/hooks', './app/store', './app/utils'], from: VIEW_PATHS },
  {
    target: './app/services',
    from: [...VIEW_PATHS, './app/hooks', './app/store', './app/contexts'],
  },
];

const SERVICE_LIBRARIES = [
  'firebase/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-background-task',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-linking',
  'expo-location',
  'expo-print',
  'expo-sharing',
  'react-native-maps',
  'react-native-view-shot',
];

export default defineConfig([
  { ignores: ['.cache/', '**/.expo/', 'dist/', 'screenshots/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 250],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
      // These rules parse every imported package, and misread CommonJS default exports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['app/locales/**'], rules: { 'max-lines': 'off' } },
  { files: ['index.js', 'app/**', 'functions/**'], rules: { 'no-console': 'error' } },
  {
    files: ['app/**'],
    ignores: ['app/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: SERVICE_LIBRARIES, message: 'Use it through useServices().' }] },
      ],
    },
  },
  {
    files: ['functions/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['node:*', 'firebase*'], message: 'Domain code performs no I/O.' }] },
      ],
    },
  },
  {
    files: ['*.{js,cjs}', '{bench,dev,functions,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
]);
