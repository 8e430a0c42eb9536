const TRANSFORMED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|nativewind|@shopify/flash-list|@maplibre|@stripe|standard-navigation';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        plugins: [require.resolve('./testing/dynamic-import')],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
