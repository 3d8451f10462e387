const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@sentry/react-native',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper,
  roots: ['<rootDir>/app', '<rootDir>/desktop', '<rootDir>/dev', '<rootDir>/test'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setUp.ts'],
  };
}

// `*.test.ts` runs in plain Node; `*.test.tsx` runs under both phone presets.
module.exports = {
  // The default leaves one core unused, which is half of a small CI machine.
  maxWorkers: process.env.CI ? '100%' : '50%',
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'node', testMatch: ['**/*.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
