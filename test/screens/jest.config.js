import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const pathTo = (path) => fileURLToPath(new URL(path, import.meta.url));

// Name prefixes of the packages that ship ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'country-to-currency',
];

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: pathTo('../..'),
    roots: [pathTo('.')],
    testMatch: ['**/*.test.js'],
    fakeTimers: { enableGlobally: true },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: pathTo('../../app/babel.config.cjs'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: [
      require.resolve('react-native-gesture-handler/jestSetup.js'),
      pathTo('nativeStandIns.js'),
    ],
  })),
};
