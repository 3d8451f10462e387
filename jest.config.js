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
  'lucide-react-native',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper,
  roots: ['<rootDir>/app', '<rootDir>/desktop', '<rootDir>/dev', '<rootDir>/test'],
  // A global is slow to look up in Jest's sandbox, and React reads these in its inner loops.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Number', 'Object', 'String'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(svg|screens|safe-area-context)/lib/commonjs/.*\\.js$',
  ],
};

/** Transforms as Metro does for Hermes. Without `engine`, Babel compiles everything to ES5. */
function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { caller }], '\\.mjs$': ['babel-jest', { caller }] };
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: createTransform(platform),
    setupFiles: [
      '<rootDir>/test/phone/reduceOverhead.ts',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setUp.ts'],
  };
}

// `*.test.ts` runs in plain Node; `*.test.tsx` runs under both phone presets.
module.exports = {
  // The default leaves one core unused, which is half of a small CI machine.
  maxWorkers: process.env.CI ? '100%' : '50%',
  // Not set locally, because it makes `--runInBand` start a worker.
  workerIdleMemoryLimit: process.env.CI ? '1500MB' : undefined,
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: createTransform(),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
