const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: `${__dirname}/babel.config.js`,
        plugins: ['dynamic-import-node'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@shopify|@native-html|standard-navigation))',
  ],
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
