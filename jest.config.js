const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'gifted-charts-core',
  'lucide-react-native',
  '@shopify/flash-list',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'server',
      testMatch: ['<rootDir>/test/{domain,api,server}/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: ['node_modules/(?!jose/)'],
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      fakeTimers: {enableGlobally: true},
      testMatch: ['<rootDir>/test/{app,screens}/**/*.test.{ts,tsx}'],
      transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};
