// Each layer may import only those after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'theme',
  'state',
  'workflows',
  'storage',
  'services',
  'formats',
  'music',
  'text',
  'types',
];

const inSource = layers => layers.map(layer => `./src/${layer}`);
const above = layer => inSource(LAYERS.slice(0, LAYERS.indexOf(layer)));

const zones = [
  ...LAYERS.slice(1).map(layer => ({
    target: `./src/${layer}`,
    from: above(layer),
    message: `Imports point one way: ${LAYERS.join(' > ')}.`,
  })),
  {
    target: ['./src', './App.tsx'],
    from: ['./drivers', './desktop', './src/specs'],
    message: 'Only entry points import drivers, and only drivers import specs.',
  },
  {
    target: './drivers',
    from: [...above('services'), './desktop'],
    message: 'Drivers use services, specs, formats and music.',
  },
  {
    target: ['./src', './drivers', './desktop', './App.tsx', './index.js'],
    from: ['./dev', './test', './bench'],
    message: 'Shipped code never imports a stand-in.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'build/', 'ios/', 'android/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones }],
    curly: 'error',
    'no-nested-ternary': 'error',
    // Frames and file formats are made of bits.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { 'no-undef': 'off' },
    },
    {
      files: ['App.tsx', '{src,drivers,desktop,dev}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        'no-restricted-globals': ['error', '__DEV__'],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
            message:
              'React Native rejects a string outside Text, although browsers accept it.',
          },
        ],
      },
    },
  ],
};
