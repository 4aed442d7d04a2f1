const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'context',
  'stores',
  'services',
  'rules',
  'utils',
  'i18n',
  'data',
  'config',
];
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  })),
  {
    target: ['navigation', 'screens', 'components', 'context', 'stores'].map((layer) => `./src/${layer}`),
    from: './src/services',
    message: 'Services arrive as arguments.',
  },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './e2e', './bench'] },
];

const HERMES = 'Hermes does not have this.';
const hermesProperties = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Iterator', property: 'from' },
].map((entry) => ({ ...entry, message: HERMES }));
const iteratorHelpers = {
  selector:
    'MemberExpression[property.name=/^(map|filter|some|every|find|flatMap|forEach|reduce|take|drop|toArray)$/]' +
    ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: `${HERMES} Spread the iterator first.`,
};

// A browser and Jest let this pass, and a phone does not.
const NOT_TEXT = 'JSXElement:not([openingElement.name.name=/^(Txt|Text)$/])';
const looseText = {
  selector: `${NOT_TEXT} > JSXText[value=/\\S/], ${NOT_TEXT} > JSXExpressionContainer > Literal`,
  message: 'React Native draws text only inside a Txt.',
};

const TESTS = ['**/*.test.js', 'test/**'];

module.exports = [
  { ignores: ['dist/', 'ios/', 'android/', 'bench/out/', 'test-results/'] },
  ...expo,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'no-undef': 'error' } },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': ['error', iteratorHelpers, looseText],
    },
  },
  {
    files: ['src/rules/**', 'src/utils/**', 'src/stores/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-*'] }],
      'no-restricted-properties': [
        'error',
        ...hermesProperties,
        { object: 'Date', property: 'now', message: 'Time arrives as an argument.' },
        { object: 'Math', property: 'random', message: 'Randomness arrives as an argument.' },
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['dev/**', 'e2e/**', 'bench/**', 'plugins/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
];
