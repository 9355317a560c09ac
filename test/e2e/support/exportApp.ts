import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/dev/expoCli';

const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'source.sha256');

// A deny list, so that a new source directory can never leave a stale export in place.
const UNBUNDLED_PATTERNS = [
  /(^|\/)(\.[^/]+|node_modules|dist|__tests__|[^/]+\.md)$/,
  /^(android|docs|ios|scratch|server|test|test-results)$/,
  /^dev\/(gallery|icons|server|server\.ts)$/,
];

function listSourceFiles(relativePath: string): string[] {
  if (UNBUNDLED_PATTERNS.some((pattern) => pattern.test(relativePath))) return [];
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!statSync(absolutePath).isDirectory()) return [relativePath];
  return readdirSync(absolutePath).flatMap((name) =>
    listSourceFiles(path.posix.join(relativePath, name)),
  );
}

function hashSourceFiles(): string {
  const hash = createHash('sha256');
  for (const file of listSourceFiles('')) {
    hash.update(file).update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

/** Makes a minified web export of dev/index.ts unless it is current, and returns its directory. */
export async function exportApp(): Promise<string> {
  const sourceHash = hashSourceFiles();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) {
    return OUTPUT_DIRECTORY;
  }

  console.log('Exporting the app for the browser…');
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
  writeFileSync(HASH_PATH, sourceHash);
  return OUTPUT_DIRECTORY;
}
