const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', '**/test/**', 'dev/testing/**'];
const ON_THE_PHONE = ['lipijodi-mobile/{index.tsx,src/**}', 'lipijodi-content/src/**'];

const NO_DEV_CODE = {
  group: ['**/dev/**', '**/e2e/**', '**/bench/**', '**/test/**'],
  message: 'Shipped code never imports stand-ins or test code.',
};
const NO_ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/…: the whole set adds 2 MB.',
};
const ONLY_THE_CORE = {
  regex: '^(?!@/learning/|lipijodi-content$|dayjs$)',
  message: 'The learning core is pure: no React, storage or device.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: [NO_ICON_BARREL], patterns }],
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', '**/expo-env.d.ts', '**/*.{json,css,tsv}']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // fast-check and dayjs document their default export as the way in.
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: 'lipijodi-*{,/*}', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: [...ON_THE_PHONE, 'lipijodi-backend/src/**'],
    ignores: TESTS,
    rules: restrictImports(NO_DEV_CODE),
  },
  {
    files: ['lipijodi-mobile/src/learning/**'],
    ignores: TESTS,
    rules: restrictImports(ONLY_THE_CORE),
  },
  {
    // NativeWind appends classes to the style array, which React Compiler reuses between renders.
    files: ['**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement:has(> JSXAttribute[name.name="className"]) > JSXAttribute[name.name="style"] > * > ArrayExpression',
          message: 'With className, pass style as one object: an array keeps stale classes.',
        },
      ],
    },
  },
  {
    // Node and Chromium have these, so no test would notice that Hermes does not.
    files: ON_THE_PHONE,
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it: copy, then sort.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
      ],
    },
  },
]);
