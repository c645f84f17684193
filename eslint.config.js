import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test)(/|$)',
  message: 'Shipped code must not import dev/ or test/.',
};
const DEVICE_IMPORTS = {
  regex: '^(firebase/|expo-location$|@react-native-async-storage/)',
  message: 'Only Frontend/src/services may use Firebase, storage or location.',
};
const ICON_ROOT_IMPORT = {
  regex: '^lucide-react-native$',
  message: 'Import each icon by its own path: the root adds every icon to the bundle.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['Backend/**', 'dev/**', 'test/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  { files: ['Backend/**', 'Domain/**', 'Frontend/**'], rules: restrictImports(DEV_IMPORTS) },
  {
    files: ['Frontend/src/**'],
    ignores: ['Frontend/src/services/**'],
    rules: restrictImports(DEV_IMPORTS, DEVICE_IMPORTS, ICON_ROOT_IMPORT),
  },
]);
