import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function listCandidatePaths(): string[] {
  if (process.env.CHROMIUM_PATH) return [process.env.CHROMIUM_PATH];
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const commandPaths = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return [...commandPaths, ...MACOS_PATHS];
}

/** Returns the path of the system's Chromium, or exits with a one-line message. */
export function findChromium(): string {
  const executablePath = listCandidatePaths().find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;

  console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}
