const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'domain',
  'config',
  'theme',
];

// Only the adapters in src/native import these.
const ADAPTED_LIBRARIES = [
  '@modules/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@reactvision/*',
  'expo-camera',
  'expo-device',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-media-library',
  'expo-print',
  'expo-sensors',
  'expo-sharing',
  'react-native-view-shot',
];

const MISSING_IN_HERMES = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Locale', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  ...[
    'toSorted',
    'formatToParts',
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map((property) => ({ property, allowObjects: ['v'] })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this API.' }));

const RESTRICTED_SYNTAX = [
  {
    selector:
      'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"][callee.property.name=/^(map|filter|reduce|flatMap|forEach|some|every|find|take|drop|toArray)$/]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: 'CallExpression[callee.property.name="localeCompare"]',
    message: 'localeCompare is slow in Hermes. Reuse one Intl.Collator.',
  },
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Declare colours in src/theme.',
};

function restrictImports(directory, forbiddenPatterns) {
  return {
    files: [`src/${directory}/**`],
    // version.ts reads package.json, which is outside src.
    ignores: ['**/__tests__/**', 'src/config/version.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: '@expo/vector-icons', message: 'Import one icon set by its own path.' }],
          patterns: [
            {
              group: ['@dev/*', '../*', ...forbiddenPatterns],
              message: `src/${directory} cannot import this. See docs/architecture.md.`,
            },
          ],
        },
      ],
    },
  };
}

function restrictLayer(layer, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex).map((name) => `@/${name}/*`);
  const uiLibraries = layer === 'domain' ? ['react', 'react-native*', 'expo', 'expo-*'] : [];
  return restrictImports(layer, [
    ...upperLayers,
    '@/native/*',
    ...ADAPTED_LIBRARIES,
    ...uiLibraries,
  ]);
}

module.exports = defineConfig([
  { ignores: ['ios', 'android', 'dist', '**/.expo', 'test-results'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'modules/**/*.ts', 'bench/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'crypto', 'window', 'document', 'Buffer', 'Worker'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] } },
  {
    // `require` defers a module's evaluation until its first use.
    files: [
      'src/navigation/RootNavigator.tsx',
      'src/native/ar/viroArService.tsx',
      '**/__tests__/**',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  ...LAYERS.map(restrictLayer),
  restrictImports(
    'native',
    LAYERS.slice(0, LAYERS.indexOf('services')).map((name) => `@/${name}/*`),
  ),
]);
