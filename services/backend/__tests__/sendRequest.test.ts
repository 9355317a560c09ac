import { AxiosError } from 'axios';

import { noContentResponse } from '../responseSchemas';
import { sendRequest } from '../sendRequest';

const PORTAL_PAGE = '<html>Sign in to the hotel Wi-Fi</html>';
const buildErrorBody = (code) => ({ error: { code, message: 'No.' } });

it.each([
  [200, PORTAL_PAGE, 'unavailable'],
  [401, PORTAL_PAGE, 'unavailable'],
  [404, PORTAL_PAGE, 'unavailable'],
  [413, 'Request Entity Too Large', 'rejected'],
  [401, buildErrorBody('unauthorized'), 'unauthorized'],
  [409, buildErrorBody('conflict'), 'rejected'],
  [429, buildErrorBody('rate_limited'), 'rateLimited'],
  [500, buildErrorBody('internal'), 'serverError'],
  [503, buildErrorBody('unavailable'), 'unavailable'],
])('classifies status %i with body %j as %s', async (status, data, kind) => {
  const result = await sendRequest(
    { url: '/', adapter: async () => ({ status, data }) },
    noContentResponse,
  );
  expect(result).toMatchObject({ failure: { kind } });
});

it.each([
  ['ETIMEDOUT', 'timeout'],
  ['ERR_NETWORK', 'offline'],
])('classifies the error code %s as %s', async (code, kind) => {
  const adapter = () => Promise.reject(new AxiosError('Request failed', code));
  expect(await sendRequest({ url: '/', adapter }, noContentResponse)).toMatchObject({
    failure: { kind },
  });
});
