import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const source = ['core/src/**', 'server/src/**', 'app/src/**', 'app/*.{ts,tsx}'];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const server = { regex: '(^|/)server/(src|test)/', message: 'The app shares code with the server only through core.' };
const parentFolder = { regex: '^\\.\\./', message: "Import from another folder by '@/'." };
const heavyRoots = { regex: '^(lucide-react-native|date-fns)$', message: 'Import the one icon or function.' };
const userInterface = { regex: '/(screens|components|navigation)/', message: 'Imports run from screens downwards.' };
const platformBranch = {
  regex: '^react-native$',
  importNames: ['Platform'],
  message: 'Put what differs in platform/, or in a .web.ts twin.',
};
const device = { regex: '^(react-native|expo)(-|$)', message: 'Reach the device through platform/.' };

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', 'data/', 'test-results/', 'app/ios/', 'app/android/']),
  { files: ['app/**'], extends: [expo], rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  // A cold start under Jest loads the app's modules afresh, which takes `require`.
  { files: ['app/test/native/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['app/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { ignores: ['app/**'], extends: [typescript.configs.recommended] },
  { files: ['e2e/**'], rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }] } },
  {
    files: source.map((glob) => (glob.endsWith('**') ? `${glob}/*.{ts,tsx}` : glob)),
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['core/src/**/*.ts'],
    rules: forbidImports({ regex: '^(?!zod$|date-fns/|\\.\\.?/)', message: 'Core is free of I/O and of both sides.' }),
  },
  {
    files: ['server/src/**/*.ts'],
    rules: forbidImports({ regex: '(^|/)app/src/', message: 'The server shares code with the app only through core.' }),
  },
  { files: ['app/src/**/*.{ts,tsx}'], rules: forbidImports(server, parentFolder, heavyRoots, platformBranch) },
  {
    files: ['app/src/platform/**/*.{ts,tsx}'],
    rules: forbidImports(server, parentFolder, heavyRoots, { ...userInterface, regex: '/(screens|navigation)/' }),
  },
  {
    files: ['app/src/{api,sync,store,queries}/**/*.ts'],
    rules: forbidImports(server, parentFolder, heavyRoots, userInterface, device),
  },
  {
    files: ['core/src/**/*.ts', 'app/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((banned) => ({ ...banned, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|some|every|find|reduce|forEach|flatMap|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
          message: 'Hermes lacks iterator helpers: spread into an array first.',
        },
      ],
    },
  },
);
