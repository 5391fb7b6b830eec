const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['store'],
  ['services'],
  ['api.ts'],
  ['device', 'locales', 'theme', 'utils', 'types'],
].map((layer) => layer.map((path) => `./src/${path}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server', 'src/services/generated.ts'] },
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@(dev|test)?/',
      'import/resolver': { typescript: true },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package; TypeScript already checks the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
            { target: LAYERS.slice(0, -1).flat(), from: './src/device/native' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', '**/metro.config.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
