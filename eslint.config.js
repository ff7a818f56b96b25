const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A directory may import only the directories after it. */
const LAYERS = ['app', 'src/components', 'src/services', 'src/lib', 'src/utils'];
/** The same for the directories of src/lib. Those in one row may not import each other. */
const LIBRARY_LAYERS = [
  ['export', 'sessionFile'],
  ['page', 'workedSteps', 'typing', 'plot', 'functions', 'dragging'],
  ['document'],
  ['checks'],
  ['operations', 'diff'],
  ['edits', 'symbols', 'mathText'],
  ['derivation', 'input', 'typeset', 'speech'],
  ['definitions'],
  ['expression'],
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SET_OPERATIONS = [
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const libraryZones = LIBRARY_LAYERS.flatMap((names, index) =>
  names.map((name) => ({
    target: `src/lib/${name}`,
    from: 'src/lib',
    except: [name, ...LIBRARY_LAYERS.slice(index + 1).flat()],
    message: `src/lib/${name} may import only the later rows of LIBRARY_LAYERS.`,
  })),
);

module.exports = defineConfig([
  globalIgnores(['.venv', 'generated', '**/dist', '**/.expo', 'ios', 'android']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...libraryZones,
            { target: 'index.tsx', from: TOOLING_DIRECTORIES },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import from lucide-react-native/icons/<name>.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        { property: 'groupBy', message: 'Hermes has no Object.groupBy or Map.groupBy.' },
        ...SET_OPERATIONS.map((property) => ({
          property,
          message: `Hermes has no Set.prototype.${property}.`,
        })),
        { object: 'Intl', property: 'Segmenter', message: 'Hermes has no Intl.Segmenter.' },
        { object: 'Intl', property: 'ListFormat', message: 'Hermes has no Intl.ListFormat.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes has no Intl.PluralRules.' },
      ],
    },
  },
  {
    files: ['src/lib/**', 'src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|zustand)', message: 'This layer is pure.' }] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
