const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const mayImport = {
  pattern: [],
  convert: ['pattern'],
  formats: ['pattern'],
  print: ['pattern'],
  drawing: ['pattern'],
  device: [],
  state: ['pattern', 'convert', 'formats', 'print', 'drawing', 'device/device.ts'],
  ui: ['pattern', 'drawing'],
  screens: ['pattern', 'state', 'ui'],
  app: ['screens'],
  entry: ['state', 'device'],
};

const importDirections = Object.entries(mayImport).map(([folder, allowed]) => ({
  target: `./src/${folder}`,
  from: './src',
  except: [folder, ...allowed].map((path) => `./${path}`),
  message: `src/${folder} may import: ${allowed.join(', ') || 'nothing'}.`,
}));

const toolingStaysOut = { target: './src', from: ['./dev', './tests', './e2e', './bench', './scripts'] };

module.exports = defineConfig([
  globalIgnores(['dist', 'build', 'dev/dist', '**/.expo', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...importDirections, toolingStaysOut] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these, and they parse every package in node_modules.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
  },
  {
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
]);
