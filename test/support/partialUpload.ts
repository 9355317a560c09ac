import { randomUUID } from 'node:crypto';
import http from 'node:http';

import { createUploadForm } from './apiClient';

/** Sends the first half of an upload on a connection of its own, and holds back the rest. */
export async function startPartialUpload(
  { url, token }: { url: string; token: string },
  file: Buffer,
  mediaId: string = randomUUID(),
) {
  const encodedForm = new Response(createUploadForm(file, { mediaId }));
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const request = http.request(`${url}/media`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': String(encodedForm.headers.get('Content-Type')),
      'Content-Length': body.length,
    },
  });
  const outcome = new Promise<number | Error | undefined>((resolve) => {
    let status: number | undefined;
    request.on('response', (response) => (status = response.resume().statusCode));
    request.on('error', resolve);
    request.on('close', () => resolve(status));
  });
  const splitOffset = Math.floor(body.length / 2);
  request.write(body.subarray(0, splitOffset));

  return {
    /** Sends the rest, and resolves to the response's status or to the connection's error. */
    finish() {
      request.end(body.subarray(splitOffset));
      return outcome;
    },
    abort: () => void request.destroy(),
  };
}
