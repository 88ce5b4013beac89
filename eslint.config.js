import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/__tests__/**', 'e2e/{browser,protocol,release}/**', '*.config.ts'];

export default typescript.config(
  { ignores: ['dist', 'data', '.cache', 'app/{.expo,android,ios}', 'test-results'] },
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        },
      ],
      // tsc and dependency-cruiser check these, and faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    // Expo's config has already registered the plugin.
    extends: typescript.configs.strictTypeChecked.map(({ plugins, ...config }) => config),
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'interface'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['{core,server,app}/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['app/**/*.tsx'],
    plugins: { 'react-native': reactNative },
    rules: { 'react-native/no-color-literals': 'error' },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['app/**/__tests__/**', 'app/jest.*'], languageOptions: { globals: globals.jest } },
  prettier
);
