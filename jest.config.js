const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^~drizzle/(.*)$': '<rootDir>/drizzle/$1',
  '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rn-primitives',
  'nativewind',
  'react-error-boundary',
];

/** Runs the app's own phone code, with tests/doubles in place of the native modules. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/native/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/doubles/install.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
  moduleNameMapper: { '\\.css$': '<rootDir>/tests/doubles/stylesheet.ts', ...moduleNameMapper },
});

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core free, which on a small machine is half of it.
  maxWorkers: '100%',
  projects: [
    { displayName: 'unit', testMatch: ['<rootDir>/tests/unit/**/*.test.ts'], moduleNameMapper },
    phone('ios'),
    phone('android'),
  ],
};
