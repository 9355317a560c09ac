import { runStatement } from '@/dev/server/localDatabase';
import { createDeployment, type Deployment } from '@/test/support/builtServer';
import { getMaintenanceUrl } from '@/test/support/database';

const TIMEOUT_MS = 90_000;

/** Builds the server once for the calling test file. The result is populated before its first test. */
export function setUpDeployment(): Deployment {
  const deployment = {} as Deployment;
  jest.setTimeout(TIMEOUT_MS);
  beforeAll(async () => void Object.assign(deployment, await createDeployment()));
  afterAll(() => deployment.destroy?.());
  return deployment;
}

function getDatabaseName({ settings }: Deployment): string {
  return new URL(settings.DATABASE_URL).pathname.slice(1);
}

/** Ends the connections to the deployment's own database, and no others. */
export async function cutDatabaseConnections(deployment: Deployment): Promise<void> {
  await runStatement(
    getMaintenanceUrl(),
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = $1 AND application_name = 'merrynook'`,
    [getDatabaseName(deployment)],
  );
}

/** Keeps the deployment's own database unreachable while `action` runs. */
export async function runDuringDatabaseOutage<Result>(
  deployment: Deployment,
  action: () => Promise<Result>,
): Promise<Result> {
  const statement = `ALTER DATABASE ${getDatabaseName(deployment)} ALLOW_CONNECTIONS`;
  await runStatement(getMaintenanceUrl(), `${statement} false`);
  try {
    await cutDatabaseConnections(deployment);
    return await action();
  } finally {
    await runStatement(getMaintenanceUrl(), `${statement} true`);
  }
}
