const MODULE_ALIASES = { '^@core$': '<rootDir>/core/index.ts', '^@/(.*)$': '<rootDir>/src/$1' };
const ES_MODULE_PACKAGES = [
  'expo/virtual',
  'p-retry',
  'p-timeout',
  'is-network-error',
  'unicode-segmenter',
];
const NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
];

function createProject(displayName, testMatch, transformedPackages, options) {
  return {
    displayName,
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    moduleNameMapper: MODULE_ALIASES,
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
    ...options,
  };
}

function createPhoneProject(platform) {
  return createProject(
    platform,
    ['src/**/*.test.tsx', 'src/services/device/*.test.ts'],
    [...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES],
    {
      preset: `jest-expo/${platform}`,
      fakeTimers: { enableGlobally: true },
      setupFilesAfterEnv: [
        '<rootDir>/test/support/setUpClock.ts',
        '<rootDir>/test/support/setUpNative.ts',
      ],
      clearMocks: true,
    },
  );
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('logic', ['{core,src}/**/*.test.ts'], ES_MODULE_PACKAGES, {
      testPathIgnorePatterns: ['src/services/device'],
      fakeTimers: { enableGlobally: true },
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpClock.ts'],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    // Needs the emulators.
    createProject('server', ['test/{functions,rules}/*.test.ts'], ES_MODULE_PACKAGES),
  ],
};
