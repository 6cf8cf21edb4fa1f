const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

// Each of these root imports adds hundreds of kilobytes to the phone bundle.
const BARREL_IMPORTS = [
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
  'react-native-calendars',
].map((name) => ({ name, message: 'Import the single module instead.', allowTypeImports: true }));

// A layer imports only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'lib/store', 'lib/storage'];
const ENTRY_POINT_IMPORTS = ['@/dev/*', '@/test/*', '@/bench/*', '@/lib/device/*', '../*'];
const PLATFORM_IMPORTS = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

function restrictImports(files, forbiddenImports, ignores = []) {
  const patterns = [
    {
      group: [...ENTRY_POINT_IMPORTS, ...forbiddenImports],
      message: 'This import breaks the layer order in docs/architecture.md.',
    },
  ];
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

function listLayerImports(layers) {
  return layers.map((layer) => `@/${layer}/*`);
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', process: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['{app,components,constants,hooks,lib,widget}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': [
        'error',
        'parseFloat',
        'window',
        'document',
        'crypto',
        'Buffer',
        'fetch',
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'fromAsync',
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'Segmenter',
        ].map((property) => ({ property, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  restrictImports(
    ['lib/**', 'constants/**'],
    [...listLayerImports(LAYERS), ...PLATFORM_IMPORTS],
    ['lib/device/**'],
  ),
  restrictImports(['lib/device/**', 'widget/**'], listLayerImports(LAYERS)),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      [`${layer}/**`],
      [
        ...listLayerImports(LAYERS.slice(0, index)),
        ...(layer.startsWith('lib/') ? PLATFORM_IMPORTS : []),
      ],
    ),
  ),
]);
