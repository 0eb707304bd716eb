const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
];

const sharedSettings = {
  // Keeps Jest from indexing build output.
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/server/target/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const definePhoneProject = (platform) => ({
  ...sharedSettings,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{adapters,app}/**/*.test.js'],
  moduleNameMapper: { '\\.svg$': '<rootDir>/test/fakes/SvgImage.js' },
  transform: { '\\.html$': '<rootDir>/test/support/htmlTransformer.js' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockLibraries.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/configureTests.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedSettings, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.js'] },
    definePhoneProject('android'),
    definePhoneProject('ios'),
  ],
};
