/** Forbids imports from `from` inside `target`. */
const forbidImports = (target, from) => ({ target, from });

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    '*.generated.ts',
    'server/dist/',
    'android/',
    'ios/',
    'vendor/',
    'test-results/',
  ],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    // Prettier decides where a braceless statement wraps.
    curly: 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          forbidImports('./src/types', ['./src/services', './src/store', './src/hooks']),
          forbidImports('./src/utils', ['./src/services', './src/store', './src/hooks']),
          forbidImports('./src/services', ['./src/store', './src/hooks', './src/screens']),
          forbidImports('./src/store', ['./src/hooks', './src/screens', './src/components']),
          forbidImports('./src/hooks', ['./src/screens']),
          forbidImports('./src/components', ['./src/store', './src/screens', './src/services/api']),
          forbidImports('./src', ['./dev', './server']),
          forbidImports('./server/src', ['./server/dev', './src']),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['src/**', 'server/src/**'], rules: { 'no-console': 'error' } },
    // Tests hand in the stand-ins from dev/.
    { files: ['*.test.ts', '*.test.tsx'], rules: { 'import/no-restricted-paths': 'off' } },
  ],
};
