/** The app's layers, from the top. Each may import only from those after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['state'],
  ['context'],
  ['account'],
  ['robot'],
  ['api', 'platform'],
  ['i18n', 'theme', 'utils'],
];
const FIRST_WITHOUT_REACT = LAYERS.findIndex(([name]) => name === 'account');

const FIRST_WITHOUT_UI = LAYERS.findIndex(([name]) => name === 'state');

const climbingTo = paths => paths.flatMap(path => [`../${path}`, `../../${path}`]);

const HOOKS_ONLY = {
  group: climbingTo([
    ...['context', 'account', 'robot', 'api'].map(name => `${name}/**`),
    'platform/bluetooth/**',
    'state/atoms',
    'state/bridge',
    'state/useAccountCallback',
    'utils/Observable',
  ]),
  message: 'Screens and components reach the logic only through the named hooks in src/state.',
};

const folders = (names, message) => ({
  group: names.map(name => `**/${name}/**`),
  message,
});

const OFF_THE_PHONE = folders(
  ['server', 'standin', 'preview', '__tests__', 'e2e', 'bench'],
  'This must never reach a phone bundle.',
);

const restrict = (files, patterns, paths = []) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
});

const layerRules = LAYERS.flatMap((layer, depth) =>
  layer.map(name => {
    // `components/robot` shares its name with a layer, so only paths that climb are matched.
    const above = climbingTo(
      LAYERS.slice(0, depth)
        .flat()
        .map(upper => `${upper}/**`),
    );
    const upwards = { group: above, message: 'Imports run one way: see docs/architecture.md.' };
    const isLogic = depth >= FIRST_WITHOUT_REACT && name !== 'i18n' && name !== 'theme';
    const patterns = [OFF_THE_PHONE, depth > 0 && upwards, depth < FIRST_WITHOUT_UI && HOOKS_ONLY];
    return restrict([`src/${name}/**`], patterns.filter(Boolean), [
      ...(name === 'state' ? [] : ['recoil']),
      ...(isLogic ? ['react'] : []),
    ]);
  }),
);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist'],
  env: { es2021: true },
  rules: {
    'no-unused-expressions': 'error',
    'react/no-unstable-nested-components': ['error', { propNamePattern: 'render*' }],
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    restrict(['App.tsx', 'index.js', 'src/*.ts'], [OFF_THE_PHONE]),
    ...layerRules,
    restrict(
      ['protocol/**'],
      [OFF_THE_PHONE, folders(['src'], 'The protocol is under everything else.')],
    ),
    restrict(['server/**', 'standin/**'], [folders(['src', 'preview'], 'That is the app.')]),
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['*.js', '__tests__/**'], env: { node: true } },
    { files: ['__tests__/**'], rules: { 'no-bitwise': 'off' } },
    { files: ['preview/**', '*.web.ts'], env: { browser: true } },
    {
      files: ['App.tsx', '{src,protocol,server,standin,preview}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      },
    },
  ],
};
