import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// The app's folders, top to bottom: each may import only from those after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'api', 'helpers'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `app/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((above) => `app/${above}`),
  })),
  { target: 'domain', from: ['app', 'server', 'gateway'] },
  { target: 'server', from: ['app', 'gateway'] },
  { target: 'gateway', from: ['app', 'server'] },
  { target: 'app', from: ['server', 'gateway'] },
];

export default [
  { ignores: ['dist', 'data', 'app/.expo', 'app/android', 'app/ios'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.json'] } },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/default': 'error',
      'import/namespace': 'error',
      'import/no-duplicates': 'error',
      // The resolver cannot read packages' export maps; Node and Metro check those names.
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@solar-monitor/)'] }],
    },
  },
  {
    files: ['**/*.{js,jsx}'],
    ignores: ['**/*.test.{js,jsx}'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  { ignores: ['app/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.{js,jsx}'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], ...globals.commonjs, process: 'readonly' },
    },
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
    },
  },
  {
    files: ['app/{navigation,screens,components,hooks,services,helpers}/**/*.{js,jsx}'],
    ignores: ['**/*.test.{js,jsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in theme.js.',
        },
      ],
    },
  },
  { files: ['app/**/*.web.{js,jsx}'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.test.{js,jsx}', 'app/testing/**', 'app/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
