import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/dev/expoCli';

export type Project = { directory: string; environment?: Record<string, string> };

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  API_URL: 'https://api.example.com',
  GOOGLE_SERVICES_JSON: '',
  GOOGLE_SERVICES_PLIST: '',
  EXPO_NO_DOTENV: '1',
};

async function runScript({ directory, environment }: Project, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, args, {
    cwd: directory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...RELEASE_ENVIRONMENT, ...environment },
  });
  return stdout;
}

/** Runs the Expo CLI with the settings of a release build, and returns its output. */
export function runExpo(project: Project, args: string[]): Promise<string> {
  return runScript(project, [EXPO_CLI_PATH, ...args]);
}

/** Asks autolinking which native packages Gradle or CocoaPods would be given. */
export async function runAutolinking(project: Project, command: string, platform: string) {
  const script = require.resolve('expo/bin/autolinking');
  return JSON.parse(await runScript(project, [script, command, '--platform', platform, '--json']));
}
