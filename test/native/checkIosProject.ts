import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import type { Project } from './runExpo';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // For the development launcher. A build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export function checkIosProject({ directory }: Project): void {
  const readFile = (file: string) => readFileSync(path.join(directory, 'ios', file), 'utf8');
  const info = plist.parse(readFile('Merrynook/Info.plist'));

  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.doesNotMatch(info[key], /\b(elf|elves|hid\w+)\b/i, `${key} reveals the secret.`);
    assert.doesNotMatch(info[key], /PRODUCT_NAME/, `${key} has a library's default text.`);
  }

  assert.deepEqual([...info.UIBackgroundModes].sort(), ['fetch', 'processing']);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.deepEqual(Object.keys(plist.parse(readFile('Merrynook/Merrynook.entitlements'))), []);

  const xcodeProject = readFile('Merrynook.xcodeproj/project.pbxproj');
  assert.ok(
    /BUNDLE_IDENTIFIER = "?com\.merrynook\.app"?;/.test(xcodeProject),
    'The bundle identifier is not the release one.',
  );
  assert.ok(
    xcodeProject.includes('Strip Local Network Keys for Release'),
    'No build phase removes NSLocalNetworkUsageDescription.',
  );
}
