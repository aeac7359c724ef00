const forbidImportsFrom = (...directories) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: directories.map(directory => `**/${directory}/**`),
      paths: [
        {
          name: 'lucide-react-native',
          message: 'Import each icon from lucide-react-native/icons/<name>.',
        },
      ],
    },
  ],
});

const missingInHermes = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'build', 'android', 'ios', 'test-results'],
  env: {es2022: true},
  rules: {
    'no-console': 'error',
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['warn', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['domain/**'],
      rules: forbidImportsFrom('src', 'server', 'dev', 'test'),
    },
    {files: ['server/**'], rules: forbidImportsFrom('src', 'dev', 'test')},
    {
      files: ['src/**'],
      rules: forbidImportsFrom('server', 'dev', 'test', 'native'),
    },
    {
      files: ['src/**', 'domain/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'crypto'].map(name => ({
            name,
            message: missingInHermes,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'groupBy', 'PluralRules', 'formatToParts'].map(
            property => ({property, message: missingInHermes}),
          ),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name=/^(notation|signDisplay)$/]',
            message: missingInHermes,
          },
        ],
      },
    },
    // Playwright requires a destructured first argument, even an empty one.
    {files: ['test/browser/**'], rules: {'no-empty-pattern': 'off'}},
    {files: ['dev/**', 'bench/**'], rules: {'no-console': 'off'}},
  ],
};
