import { existsSync } from 'node:fs';
import path from 'node:path';

import { createDatabaseIfMissing, getLocalDatabaseUrl } from './server/localDatabase';
import { SAMPLE_PARENTS, seedSampleFamily } from './server/sampleFamily';
import { startDevServer } from './server/startDevServer';

const PORT = 4000;
const MEDIA_DIRECTORY = path.join(__dirname, '.data/media');

async function runDevServer(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('merrynook_dev');
  await createDatabaseIfMissing(databaseUrl);

  const isMediaMissing = !existsSync(MEDIA_DIRECTORY);
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    host: process.env.HOST || '127.0.0.1',
    port: PORT,
    printMail: console.log,
  });
  await seedSampleFamily(server.url, isMediaMissing);

  console.log(`API: ${server.url}`);
  for (const { email, password } of SAMPLE_PARENTS) {
    console.log(`Sample login: ${email} / ${password}`);
  }
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
