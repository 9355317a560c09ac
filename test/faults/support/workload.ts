import { randomUUID } from 'node:crypto';

import { requireOkBody, type ApiMember, type ApiResponse } from '@/test/support/apiClient';
import { buildPhotoCreation, createJpeg } from '@/test/support/apiFixtures';
import { waitUntil } from '@/test/support/waitUntil';

export type Workload = Awaited<ReturnType<typeof startWorkload>>;

/** Each of `writers` saves photo records and uploads their files, until `stop` is called. */
export async function startWorkload(writers: ApiMember[]) {
  const file = await createJpeg();
  const acknowledgedPhotoIds: string[] = [];
  const acknowledgedMediaIds: string[] = [];
  const statuses = new Set<number | 'no response'>();
  let isRunning = true;

  async function isAcknowledged(request: Promise<ApiResponse>): Promise<boolean> {
    const { status } = await request.catch(() => ({ status: 'no response' as const }));
    statuses.add(status);
    return status === 200;
  }

  async function runWriter(writer: ApiMember): Promise<void> {
    while (isRunning) {
      const [id, mediaId] = [randomUUID(), randomUUID()];
      if (await isAcknowledged(writer.sendOperation(buildPhotoCreation({ id, mediaId })))) {
        acknowledgedPhotoIds.push(id);
      }
      if (isRunning && (await isAcknowledged(writer.uploadFile(file, mediaId)))) {
        acknowledgedMediaIds.push(mediaId);
      }
    }
  }
  const completion = Promise.all(writers.map(runWriter));

  return {
    acknowledgedPhotoIds,
    acknowledgedMediaIds,
    statuses,
    async waitForUploads(additionalCount: number) {
      const expectedCount = acknowledgedMediaIds.length + additionalCount;
      await waitUntil(() => acknowledgedMediaIds.length >= expectedCount);
    },
    /** Starts no further request, and resolves when those in flight have settled. */
    async stop() {
      isRunning = false;
      await completion;
    },
  };
}

/** Also checks that no photo claims to be uploaded without both of its files. */
export async function expectNothingLost(workload: Workload, reader: ApiMember): Promise<void> {
  const { photos } = (await reader.pullChanges()).records;
  expect(photos.map(({ id }) => id)).toEqual(expect.arrayContaining(workload.acknowledgedPhotoIds));

  const uploadedPhotos = photos.filter(({ uploadState }) => uploadState === 'uploaded');
  const mediaIds = [
    ...workload.acknowledgedMediaIds,
    ...uploadedPhotos.map(({ mediaId }) => mediaId),
  ];
  for (const mediaId of new Set(mediaIds)) {
    await requireOkBody(reader.sendRequest('GET', `/media/${mediaId}`));
    await requireOkBody(reader.sendRequest('GET', `/media/${mediaId}/thumbnail`));
  }
}
