const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@noble',
  'recoil',
  'jose',
];
const transformIgnorePatterns = [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`];

const phone = (os, testMatch) => ({
  displayName: os,
  preset: 'react-native',
  haste: { defaultPlatform: os, platforms: ['android', 'ios', 'native'] },
  testMatch,
  transformIgnorePatterns,
  moduleNameMapper: {
    '^recoil$': 'recoil/native',
    // The backend shares these tests' process, and needs Node's build.
    '^yaml$': require.resolve('yaml'),
  },
  globalSetup: '<rootDir>/__tests__/app/support/startProvider.js',
  globalTeardown: '<rootDir>/__tests__/app/support/stopProvider.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['quickRendering', 'setup'].map(
    name => `<rootDir>/__tests__/app/support/${name}.ts`,
  ),
});

module.exports = {
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/{backend,formats,native,protocol,simulation}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    phone('ios', ['<rootDir>/__tests__/app/**/*.test.ts?(x)']),
    // The radio and the permissions are what differ between the two.
    phone('android', ['<rootDir>/__tests__/app/pairing/*.test.ts?(x)']),
  ],
};
