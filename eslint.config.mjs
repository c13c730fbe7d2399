import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['@lotbook/dev', '**/dev/**', '**/test/**'],
  message: 'Production code must not import dev/ or test support.',
};
const DATE_LIBRARY_IMPORTS = {
  group: ['date-fns', 'date-fns-tz', '@date-fns/*'],
  message: 'Date libraries are confined to core/src/time.',
};
const CORE_IMPORTS = [
  DEV_IMPORTS,
  {
    group: ['node:*', 'react', 'react-*', 'expo', 'expo-*', '@lotbook/*'],
    message: 'core has no React, Node or workspace dependency.',
  },
];
const MOBILE_IMPORTS = [
  DEV_IMPORTS,
  DATE_LIBRARY_IMPORTS,
  { group: ['@lotbook/server', 'node:*'], message: 'The app must not import server code.' },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictMobileLayers(layers, higherLayers) {
  return restrictImports(
    layers.map((layer) => `mobile/src/${layer}/**`),
    [
      ...MOBILE_IMPORTS,
      {
        regex: `^(\\.\\./)+(${higherLayers.join('|')})/`,
        message: 'Imports point one way: screens, components, stores, storage and services, core.',
      },
    ],
  );
}

const HERMES_MESSAGE = 'Hermes lacks this built-in or implements it differently per platform.';
const HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toLocaleString' },
  { property: 'toLocaleDateString' },
  { property: 'toLocaleTimeString' },
  { property: 'localeCompare' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '*/android/', '*/ios/', '**/test-results/']),
  expoConfig,
  {
    // tsc and the test runners already resolve every import, at a fraction of the cost.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptConfigs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-nested-ternary': 'error',
    },
  },
  restrictImports(['core/**'], [...CORE_IMPORTS, DATE_LIBRARY_IMPORTS]),
  restrictImports(['core/src/time/**'], CORE_IMPORTS),
  restrictImports(
    ['server/**'],
    [
      DEV_IMPORTS,
      DATE_LIBRARY_IMPORTS,
      { group: ['@lotbook/mobile'], message: 'The server must not import app code.' },
    ],
  ),
  restrictImports(['mobile/index.ts', 'mobile/src/**'], MOBILE_IMPORTS),
  restrictMobileLayers(['components', 'theme'], ['screens']),
  restrictMobileLayers(['stores'], ['screens', 'navigation', 'components']),
  restrictMobileLayers(['storage', 'services'], ['screens', 'navigation', 'components', 'stores']),
  {
    files: ['core/src/**', 'mobile/index.ts', 'mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Intl', 'Iterator', 'Worker', 'crypto'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
    },
  },
  prettierConfig,
);
