/** Each layer may import only the layers after it. */
const layers = ['screens', 'components', 'hooks', 'store', 'services', 'domain'].map(
  name => `./src/${name}`,
);

const zones = [
  ...layers.slice(1).map((target, above) => ({ target, from: layers.slice(0, above + 1) })),
  { target: './src/stage', from: layers.slice(0, -1) },
  { target: ['./src', './specs', './App.tsx', './index.js'], from: ['./dev', './test', './bench'] },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'ios/', 'android/', 'test-results/'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'no-bitwise': 'off',
    'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['src/domain/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*'] }] },
    },
  ],
};
