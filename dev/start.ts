import path from 'node:path';

import { concurrently } from 'concurrently';

import { DEV_DIRECTORY, EXPO_ENVIRONMENT } from './expoCli';

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx dev/server.ts', cwd: path.dirname(DEV_DIRECTORY) },
    {
      name: 'app',
      command: 'expo start --web --localhost --port 8081',
      cwd: DEV_DIRECTORY,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'cyan'] },
);

// concurrently has already printed which command failed.
result.catch(() => {
  process.exitCode = 1;
});
