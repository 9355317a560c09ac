import { cp, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo, type Project } from './runExpo';

const PROJECT_FILES = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
];

// Prebuild only copies these files, so empty documents are enough.
async function writeFirebaseFiles(directory: string): Promise<Record<string, string>> {
  const jsonPath = path.join(directory, 'google-services.json');
  const plistPath = path.join(directory, 'GoogleService-Info.plist');
  await writeFile(jsonPath, '{}');
  await writeFile(plistPath, '<plist version="1.0"><dict></dict></plist>');
  return { GOOGLE_SERVICES_JSON: jsonPath, GOOGLE_SERVICES_PLIST: plistPath };
}

/** Generates the native projects from a copy of the app's configuration in `directory`. */
export async function prebuildProject(directory: string, hasFirebase: boolean): Promise<Project> {
  for (const file of PROJECT_FILES) {
    await cp(path.join(ROOT_DIRECTORY, file), path.join(directory, file), { recursive: true });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );

  const environment = hasFirebase ? await writeFirebaseFiles(directory) : {};
  const project = { directory, environment };
  await runExpo(project, ['prebuild', '--no-install']);
  return project;
}
