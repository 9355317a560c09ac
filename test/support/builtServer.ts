import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import serverPackage from '@/server/package.json';

import { createTestDatabase } from './database';
import { waitUntil } from './waitUntil';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

type Environment = Record<string, string | undefined>;

export type ServerProcess = ReturnType<typeof spawnNodeProcess> & { url: string };
export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

export async function runNpm(...npmArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', npmArguments, { cwd: ROOT_DIRECTORY });
  return stdout;
}

/** Builds into `directory`, where only the server's declared production dependencies resolve. */
async function buildServer(directory: string): Promise<string> {
  const bundlePath = path.join(directory, 'dist/server.mjs');
  await runNpm('run', 'build', '--workspace', 'server', '--', `--outfile=${bundlePath}`);
  await fs.symlink(
    path.join(ROOT_DIRECTORY, 'server/migrations'),
    path.join(directory, 'migrations'),
  );

  for (const name of Object.keys(serverPackage.dependencies)) {
    const nestedPath = path.join(ROOT_DIRECTORY, 'server/node_modules', name);
    const hoistedPath = path.join(ROOT_DIRECTORY, 'node_modules', name);
    const linkPath = path.join(directory, 'node_modules', name);
    await fs.mkdir(path.dirname(linkPath), { recursive: true });
    await fs.symlink(existsSync(nestedPath) ? nestedPath : hoistedPath, linkPath);
  }
  return bundlePath;
}

export function spawnNodeProcess(nodeArguments: string[], environment: Environment = {}) {
  const child = spawn(process.execPath, nodeArguments, { env: { ...process.env, ...environment } });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  return {
    getOutput: () => output,
    waitForExit: () => exitCode,
    /** Resolves to the first loopback URL that the process prints. */
    waitForUrl: () =>
      waitUntil(() => {
        if (child.exitCode !== null) throw new Error(`The process exited: ${output}`);
        return output.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
      }),
    /** Resolves to the exit code, which is null if the signal killed the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** The production build with an empty database and media directory, on which processes can be run. */
export async function createDeployment() {
  const directory = await fs.mkdtemp(path.join(tmpdir(), 'merrynook-server-'));
  const bundlePath = await buildServer(directory);
  const database = await createTestDatabase();
  const processes: ReturnType<typeof spawnNodeProcess>[] = [];
  const settings = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    MEDIA_DIR: path.join(directory, 'media'),
    // A test that sends mail overrides this with the URL of its own SMTP server.
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'Merrynook <hello@example.com>',
    HOST: '127.0.0.1',
    PORT: '0',
    TRUST_PROXY: 'loopback',
  };

  function spawnServer(overrides: Environment = {}) {
    const serverProcess = spawnNodeProcess([bundlePath], { ...settings, ...overrides });
    processes.push(serverProcess);
    return serverProcess;
  }

  async function startServer(overrides?: Environment): Promise<ServerProcess> {
    const serverProcess = spawnServer(overrides);
    return { ...serverProcess, url: await serverProcess.waitForUrl() };
  }

  async function killServers(): Promise<void> {
    await Promise.all(processes.splice(0).map((serverProcess) => serverProcess.stop('SIGKILL')));
  }

  async function destroy(): Promise<void> {
    await killServers();
    await database.drop();
    await fs.rm(directory, { recursive: true, force: true });
  }

  return { directory, settings, spawnServer, startServer, killServers, destroy };
}
