import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkBundles } from './checkBundles';
import { checkIosProject } from './checkIosProject';
import { prebuildProject } from './prebuildProject';
import { ROOT_DIRECTORY, runAutolinking, runExpo } from './runExpo';

async function checkInvalidSettings(): Promise<void> {
  const readConfig = (environment: Record<string, string>) =>
    runExpo({ directory: ROOT_DIRECTORY, environment }, ['config']);

  await assert.rejects(readConfig({ API_URL: '' }), /API_URL must be an https URL/);
  await assert.rejects(
    readConfig({ API_URL: 'http://example.com' }),
    /API_URL must be an https URL/,
  );
  await assert.rejects(readConfig({ GOOGLE_SERVICES_JSON: 'a.json' }), /Set both/);
}

async function checkProjects(
  directory: string,
  { hasFirebase }: { hasFirebase: boolean },
): Promise<void> {
  const project = await prebuildProject(directory, hasFirebase);
  checkIosProject(project);
  await checkAndroidProject(project);

  for (const platform of ['ios', 'android']) {
    const { dependencies } = await runAutolinking(project, 'react-native-config', platform);
    assert.deepEqual(
      Object.keys(dependencies).filter((name) => name.includes('firebase')),
      hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : [],
    );
  }
}

async function runChecks(): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'merrynook-native-'));
  try {
    console.log('Checking that invalid release settings are rejected');
    await checkInvalidSettings();
    console.log('Checking the native projects without Firebase');
    await checkProjects(path.join(directory, 'default'), { hasFirebase: false });
    console.log('Checking the native projects with Firebase');
    await checkProjects(path.join(directory, 'firebase'), { hasFirebase: true });
    console.log('Checking the iOS and Android bundles');
    await checkBundles(path.join(directory, 'export'));
    console.log('All native checks passed.');
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

runChecks().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
