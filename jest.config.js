const ROOT_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

const UNTRANSPILED_APP_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'sonner-native',
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/jest/nodeEnvironment.js',
    moduleNameMapper: ROOT_ALIAS,
    transform: {
      // node-pg-migrate uses import.meta, which only the full Expo preset rewrites.
      'node-pg-migrate/.+\\.js$': 'babel-jest',
      '\\.ts$': [
        'babel-jest',
        {
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
    transformIgnorePatterns: ['/node_modules/(?!node-pg-migrate)'],
  };
}

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,modules,components,constants,hooks,services}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setUpApp.ts'],
    moduleNameMapper: {
      ...ROOT_ALIAS,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_APP_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // React Native loads modules on first use, so with a cold cache a test also waits for Babel.
  testTimeout: 120_000,
  projects: [
    createNodeProject('pure', ['<rootDir>/{domain,content,printables}/**/*.test.ts']),
    createNodeProject('server', ['<rootDir>/{server,dev,test}/**/*.test.ts']),
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
