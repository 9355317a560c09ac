import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './runExpo';

type PlatformFiles = { bundle: string; assets: { path: string }[] };

const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|server)\/|^\/(?!node_modules\/).*\/__tests__\/|\/node_modules\/(idb-keyval|react-dom|react-native-web)\//;

// The Hermes compiler on npm has no binary for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

/** Exports both bundles from the production entry, and checks what went into them. */
export async function checkBundles(outputDirectory: string): Promise<void> {
  await runExpo({ directory: ROOT_DIRECTORY }, [
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);

  const readJson = (file: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));

  for (const platform of ['ios', 'android']) {
    const { bundle, assets }: PlatformFiles = readJson('metadata.json').fileMetadata[platform];
    const sources: string[] = readJson(`${bundle}.map`).sources;

    assert.ok(
      sources.includes('/services/device/createExpoPlatform.ts'),
      `The ${platform} bundle lacks the production platform.`,
    );
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );

    const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
    const byteCount = [...files].reduce(
      (sum, file) => sum + statSync(path.join(outputDirectory, file)).size,
      0,
    );
    const format = canCompileBytecode ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler here)';
    console.log(`  ${platform}: ${(byteCount / 1e6).toFixed(1)} MB of ${format} and assets`);
  }
}
