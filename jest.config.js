const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@firebase/firestore',
  '@formatjs',
  'gifted-charts-core',
  'iconsax-react-nativejs',
  'p-timeout',
  'react-error-boundary',
];

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    // The "node" condition selects Firestore's gRPC transport, whose listeners lose snapshots on the emulator.
    testEnvironmentOptions: { customExportConditions: ['browser', 'require', 'react-native'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhoneTests.ts'],
  };
}

process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// TestPhone unmounts the app itself, before it closes the Firebase connection.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

module.exports = {
  // A Firestore connection that a test has cut keeps a 45 s retry timer after it is closed.
  forceExit: true,
  // The workers share one emulator, which runs functions serially and locks collections across businesses.
  maxWorkers: 2,
  projects: [
    {
      displayName: 'server',
      testMatch: [
        '<rootDir>/{domain,functions,web,dev}/**/*.test.ts',
        '<rootDir>/tests/{rules,api,contract,deployment}/**/*.test.ts',
      ],
      transform: { '\\.tsx?$': '@swc/jest' },
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpServerTests.ts'],
    },
    createPhoneProject('ios', ['<rootDir>/{app,tests/acceptance}/**/*.test.{ts,tsx}']),
    // The numbered acceptance checks run on both platforms.
    createPhoneProject('android', ['<rootDir>/tests/acceptance/checks/*.test.tsx']),
  ],
};
