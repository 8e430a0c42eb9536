import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', '**/testing/**'];

const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});
const theApp = {
  group: ['@food-rescue/mobile', '**/mobile/**'],
  message: 'Share it through core.',
};
const theApi = {
  group: ['@food-rescue/api', '**/apps/api/**', '**/api/src/**'],
  message: 'Share it through core.',
};
const adapters = {
  group: ['**/adapters/**'],
  message: 'Use the port; only start-up code picks adapters.',
};
const directCalls = {
  group: ['axios', '@/lib/api/client'],
  message: 'Screens reach the server through queries.',
  allowTypeImports: true,
};
const inputOutput = { group: ['node:*', 'react', 'react-native'], message: 'Core has no I/O.' };

export default [
  {
    ignores: ['**/dist/', '**/.expo/', '**/test-results/', '.data/', 'apps/mobile/{ios,android}/'],
  },
  ...expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    // The compiler and the bundlers check imports, and know the platform suffixes.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['packages/core/**/*.ts'], ignores: TESTS, rules: forbid(theApp, theApi, inputOutput) },
  {
    files: ['apps/api/**/*.ts'],
    rules: { ...forbid(theApp), 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['apps/api/src/{modules,http,platform,db,ports}/**/*.ts'],
    ignores: TESTS,
    rules: forbid(theApp, adapters),
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], rules: forbid(theApi) },
  {
    files: ['apps/mobile/{app,components}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: forbid(theApi, { ...directCalls, importNames: ['call', 'default'] }),
  },
  // Jest's mock factories cannot use imports.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright's fixtures call a function named `use`, which is no hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
];
