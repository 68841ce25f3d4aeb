const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV_IMPORTS = { group: ['**/dev', '**/dev/**'], message: 'The release never imports dev/.' };
const UNSUPPORTED_COMPONENTS = {
  name: '@ui-kitten/components',
  importNames: ['Autocomplete', 'Datepicker', 'Modal', 'Popover', 'Select', 'TopNavigation'],
  message: 'These components fail on React Native 0.86: use the bottom sheet.',
};

/** Forbids the files of `frontend/src/<layer>` to import the layers above it. */
const restrictLayer = (layer, upperLayers, packages = []) => ({
  files: [`frontend/src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [UNSUPPORTED_COMPONENTS],
        patterns: [
          DEV_IMPORTS,
          {
            group: [...upperLayers.map(name => `**/${name}/**`), ...packages],
            message: `${layer}/ must not depend on this layer.`,
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      'backend/.venv',
      'backend/var',
      'frontend/src/generated',
      'playwright-report',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    // tsc already checks imports, without parsing every dependency again.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['frontend/index.ts', 'frontend/src/**'],
    rules: {
      'max-lines': ['error', 400],
      'no-restricted-imports': [
        'error',
        { paths: [UNSUPPORTED_COMPONENTS], patterns: [DEV_IMPORTS] },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it: sort a copy.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
        { property: 'toRelative', message: 'Hermes lacks Intl.RelativeTimeFormat.' },
        { object: 'Intl', property: 'ListFormat', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it.' },
      ],
    },
  },
  restrictLayer('components', ['screens']),
  restrictLayer('hooks', ['screens']),
  restrictLayer('stores', ['screens', 'components', 'hooks']),
  restrictLayer('services', ['screens', 'components', 'hooks', 'stores'], ['react']),
  restrictLayer(
    'domain',
    ['screens', 'components', 'hooks', 'stores', 'services'],
    ['react', 'react-native*', 'expo*']
  ),
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
