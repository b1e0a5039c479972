const expoConfig = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const restrictImports = (target, from) => ({
  target: `./src/${target}`,
  from: from.map((name) => `./src/${name}`),
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/api/schema.d.ts', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        { groups: [['builtin', 'external'], 'parent', ['sibling', 'index']] },
      ],
      // These rules parse every dependency; the bundler reports the same faults.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.js', 'index.js'],
    plugins: { 'react-native': reactNative },
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import the one module by its subpath: Metro bundles the whole index.',
        })),
      ],
      'react-native/no-inline-styles': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: ['./dev', './test'] },
            restrictImports('lib', ['api', 'components', 'hooks', 'redux', 'screens', 'services']),
            restrictImports('api', ['components', 'hooks', 'redux', 'screens', 'services']),
            restrictImports('redux', ['components', 'hooks', 'screens', 'services']),
            restrictImports('hooks', ['screens']),
            restrictImports('components', ['screens']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/{components,screens,navigation}/**/*.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour token from constants/theme.js.',
        },
      ],
    },
  },
  {
    files: ['test/**', 'benchmarks/**', 'plugins/**', '**/*.config.js', '**/*.mjs'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
