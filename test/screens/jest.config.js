import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const pathTo = (path) => fileURLToPath(new URL(path, import.meta.url));

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: pathTo('../..'),
    roots: [pathTo('.')],
    testMatch: ['**/*.test.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: pathTo('../../app/babel.config.cjs'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    setupFiles: [
      require.resolve('react-native-gesture-handler/jestSetup.js'),
      pathTo('nativeStandIns.js'),
    ],
  })),
};
