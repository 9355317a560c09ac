import path from 'node:path';

import { createDatabaseIfMissing, getLocalDatabaseUrl } from './server/localDatabase';
import { startDevServer } from './server/startDevServer';

const PORT = 4000;

async function runDevServer(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('merrynook_dev');
  await createDatabaseIfMissing(databaseUrl);
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory: path.join(__dirname, '.data/media'),
    host: process.env.HOST || '127.0.0.1',
    port: PORT,
    printMail: console.log,
  });
  console.log(`API: ${server.url}`);
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
