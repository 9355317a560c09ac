import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runAutolinking, type Project } from './runExpo';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

async function listLibraryDirectories(project: Project): Promise<string[]> {
  const { modules } = await runAutolinking(project, 'resolve', 'android');
  const { dependencies } = await runAutolinking(project, 'react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

async function readPermissions(moduleDirectory: string) {
  const manifestPath = path.join(moduleDirectory, MANIFEST_PATH);
  if (!existsSync(manifestPath)) return [];
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map((element) => element.$);
}

/** Merges like Gradle, over the npm packages. Their Maven dependencies are not available here. */
async function checkPermissions(project: Project, appDirectory: string): Promise<void> {
  const directories = [appDirectory, ...(await listLibraryDirectories(project))];
  const declarations = (await Promise.all(directories.map(readPermissions))).flat();

  const names = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }
  assert.deepEqual([...names].sort(), EXPECTED_PERMISSIONS);

  const storagePermission = declarations.find((attributes) =>
    attributes['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'),
  );
  assert.equal(storagePermission?.['android:maxSdkVersion'], '28');
}

export async function checkAndroidProject(project: Project): Promise<void> {
  const appDirectory = path.join(project.directory, 'android/app');
  const readFile = (file: string) => readFileSync(path.join(appDirectory, file), 'utf8');
  await checkPermissions(project, appDirectory);

  const manifest = await readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH));
  assert.notEqual(getMainApplicationOrThrow(manifest).$['android:usesCleartextTraffic'], 'true');
  assert.equal(
    getMainApplicationMetaDataValue(manifest, 'firebase_messaging_auto_init_enabled'),
    'false',
  );

  assert.match(readFile(MANIFEST_PATH), /@drawable\/notification_icon/);
  assert.match(readFile('build.gradle'), /applicationId 'com\.merrynook\.app'/);
  assert.match(readFile('../gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
}
