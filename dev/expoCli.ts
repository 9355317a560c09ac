/** The Expo CLI must run with dev/ as its working directory, or it bundles the root index.ts. */
export const DEV_DIRECTORY = __dirname;

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  // With lazy bundling, import() of a file outside dev/ gets a 404.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
