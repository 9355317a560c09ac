const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer may import only the layers after it.
const LAYERS = [
  'app',
  'modules',
  'components',
  'hooks',
  'services',
  'printables',
  'content',
  'domain',
];
const PURE_LAYERS = ['printables', 'content', 'domain'];

// Each feature module may import only the modules after it, so there are no cycles.
const MODULES = ['settings', 'planner', 'season', 'album', 'ideas', 'make', 'family', 'account'];

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const NON_TEXT_PARENT = ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"])';

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), 'server', 'dev', 'test'],
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const moduleZones = MODULES.flatMap((name, index) => [
  {
    target: `modules/${name}`,
    from: 'modules',
    except: [name, ...MODULES.slice(index + 1).map((later) => `${later}/index.ts`)],
    message: `A module imports only the index.ts of a later module: ${MODULES.join(' → ')}.`,
  },
]);

const boundaryZones = [
  { target: PURE_LAYERS, from: 'constants', message: 'Design tokens are for the UI layers.' },
  {
    target: 'server',
    from: [...LAYERS.filter((layer) => layer !== 'domain'), 'constants', 'dev', 'test'],
    message: 'The server imports domain/ only.',
  },
  { target: 'index.ts', from: ['dev', 'test'], message: 'dev/ and test/ do not ship.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'dev/.data/'] },
  expoConfig,
  {
    // tsc reports these, and they would parse every imported package a second time.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: { 'no-empty': 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...moduleZones, ...boundaryZones] },
      ],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `${layer}/**`),
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer is pure TypeScript.' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take a seed as an argument.' },
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
  {
    files: ['app/**', 'modules/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `${NON_TEXT_PARENT} > JSXExpressionContainer > Literal, ${NON_TEXT_PARENT} > JSXText[value=/\\S/]`,
          message: 'React Native renders a string only inside <Text>.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'modules/**', 'components/**'],
    ignores: ['components/ui/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Alert'],
          message: 'Use the themed primitives in components/ui.',
        },
      ],
    },
  },
]);
