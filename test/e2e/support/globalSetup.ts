import { startStack } from './startStack';

/** Playwright passes these variables to its workers, and calls the result as the teardown. */
export default async function setUpStack() {
  const { appUrl, apiUrl, stop } = await startStack();
  process.env.E2E_APP_URL = appUrl;
  process.env.E2E_API_URL = apiUrl;
  return stop;
}
