import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const rootDirectory = path.resolve(import.meta.dirname, '../..');

/** Packages that publish ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGE_PATTERN =
  '(jest-)?@?(react-native|expo)|@react-navigation|@rn-primitives|@gorhom|@sentry|nativewind|standard-navigation';

function createProject(platform) {
  return {
    displayName: platform,
    preset: path.dirname(require.resolve(`jest-expo/${platform}/jest-preset`)),
    rootDir: rootDirectory,
    roots: ['<rootDir>/test/components'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('../../apps/mobile/babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PATTERN})`,
      '/react-native-(reanimated|worklets)/plugin/',
      '/@react-native/(babel-|codegen)',
      // Jest loads the snapshot resolvers of both projects concurrently. If one is not in its cache,
      // the require hook of the other transforms Babel's own plugins, and the run fails.
      '/jest-expo/src/snapshot/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/components/support/empty-module.ts',
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/components/support/mock-native-modules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/components/support/reset-state.ts'],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  // The default, one less than the core count, would leave one of two cores idle.
  maxWorkers: 2,
  testTimeout: 120_000,
};
