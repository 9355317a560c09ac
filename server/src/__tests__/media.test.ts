import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MAX_PHOTO_BYTES } from '@/domain/limits';
import {
  createUploadForm,
  requireOkBody,
  signUpOwner,
  type ApiMember,
} from '@/test/support/apiClient';
import {
  addUploadedPhoto,
  buildPhotoCreation,
  createJpeg,
  createSolidImage,
  TEST_SVG,
} from '@/test/support/apiFixtures';
import { startPartialUpload } from '@/test/support/partialUpload';
import { waitUntil } from '@/test/support/waitUntil';

import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();
let owner: ApiMember;

beforeEach(async () => {
  owner = await signUpOwner(server.url);
});

async function uploadAndDownload(file: Buffer, mediaId?: string) {
  const { mediaUrl, thumbUrl } = await requireOkBody(owner.uploadFile(file, mediaId));
  return {
    image: sharp((await owner.sendRequest('GET', mediaUrl)).bytes),
    thumbnail: sharp((await owner.sendRequest('GET', thumbUrl)).bytes),
  };
}

/** Decoders ignore the zeros after a JPEG's end marker. */
async function createPaddedJpeg(byteLength: number): Promise<Buffer> {
  return Buffer.concat([await createJpeg()], byteLength);
}

const deletePhoto = (id: string) => owner.applyOperation({ type: 'deletePhoto', input: { id } });

describe('an accepted upload', () => {
  test.each(['jpeg', 'png', 'webp'] as const)(
    'in %s format is served as a JPEG',
    async (format) => {
      const { image } = await uploadAndDownload(
        await createSolidImage().toFormat(format).toBuffer(),
      );
      expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
    },
  );

  test.each([
    ['a full-size photo', 2048, 1536, { width: 512, height: 384 }],
    ['a panorama', 2048, 256, { width: 512, height: 64 }],
    ['a single row of pixels', 2048, 1, { width: 512, height: 1 }],
    ['a tiny photo', 1, 1, { width: 1, height: 1 }],
  ])(
    'of %s gets a thumbnail of the same proportions',
    async (_name, width, height, expectedSize) => {
      const { thumbnail } = await uploadAndDownload(await createJpeg(width, height));
      expect(await thumbnail.metadata()).toMatchObject(expectedSize);
    },
  );

  test('can be downloaded in a smaller size', async () => {
    const { mediaUrl } = await requireOkBody(owner.uploadFile(await createJpeg(2048, 1024)));
    const { bytes } = await owner.sendRequest('GET', `${mediaUrl}?maxEdge=1000`);
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 1000, height: 500 });
  });

  test.each(['0', '2049', 'large'])('cannot be downloaded with maxEdge=%s', async (maxEdge) => {
    const { mediaUrl } = await requireOkBody(owner.uploadFile(await createJpeg()));
    expect((await owner.sendRequest('GET', `${mediaUrl}?maxEdge=${maxEdge}`)).status).toBe(400);
  });

  test('that is sideways is turned upright', async () => {
    const file = await createSolidImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    for (const variant of Object.values(await uploadAndDownload(file))) {
      expect(await variant.metadata()).toMatchObject({ width: 48, height: 64 });
    }
  });

  test('that is transparent is flattened onto white', async () => {
    const file = await createSolidImage(8, 8, 'transparent').png().toBuffer();
    const { image } = await uploadAndDownload(file);
    expect(Math.min(...(await image.raw().toBuffer()))).toBe(255);
  });

  test('loses its GPS position', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };
    const file = await createSolidImage().withExif(exif).jpeg().toBuffer();
    expect(await sharp(file).metadata()).toHaveProperty('exif');

    for (const variant of Object.values(await uploadAndDownload(file))) {
      expect(await variant.metadata()).not.toHaveProperty('exif');
    }
  });

  test('can be exactly 20 MB', async () => {
    expect((await owner.uploadFile(await createPaddedJpeg(MAX_PHOTO_BYTES))).status).toBe(200);
  });

  test('needs neither a media id nor a family id', async () => {
    const { body } = await owner.sendRequest(
      'POST',
      '/media',
      createUploadForm(await createJpeg()),
    );
    expect((await owner.sendRequest('GET', body.mediaUrl)).status).toBe(200);
  });

  test('is not cached by proxies', async () => {
    const { mediaId } = await addUploadedPhoto(owner);
    const { headers } = await owner.sendRequest('GET', `/media/${mediaId}`);
    expect(headers.get('Cache-Control')).toMatch(/^private/);
  });

  test('gives an uncached JSON error when its download fails', async () => {
    const { mediaId } = await addUploadedPhoto(owner);
    const response = await owner.sendRequest('GET', `/media/${mediaId}`, undefined, {
      'If-Match': '"a"',
    });
    expect(response.body).toHaveProperty('error');
    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  test('can be repeated without leaving more files', async () => {
    const { mediaId } = await addUploadedPhoto(owner);
    await requireOkBody(owner.uploadFile(await createJpeg(), mediaId));
    expect(await server.listMediaFiles(mediaId)).toHaveLength(2);
  });

  test('does not replace another family’s media of the same id', async () => {
    const { mediaId } = await addUploadedPhoto(owner);
    const stranger = await signUpOwner(server.url);
    await requireOkBody(stranger.uploadFile(await createJpeg(10, 10), mediaId));
    const { bytes } = await owner.sendRequest('GET', `/media/${mediaId}`);
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 64 });
  });
});

describe('a rejected upload', () => {
  test.each([
    ['one byte over 20 MB', () => createPaddedJpeg(MAX_PHOTO_BYTES + 1), '20 MB'],
    ['of 40 MB', () => createPaddedJpeg(2 * MAX_PHOTO_BYTES), '20 MB'],
    ['one pixel too tall', () => createJpeg(10, 2049), '2048 pixels'],
    ['of 48 megapixels', () => createJpeg(8000, 6000), '2048 pixels'],
  ])('%s receives a 413 with the limit', async (_name, createFile, expectedText) => {
    const response = await owner.uploadFile(await createFile());
    expect(response.status).toBe(413);
    expect(response.body.error.message).toContain(expectedText);
  });

  test.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not a picture')],
    ['an SVG', async () => Buffer.from(TEST_SVG)],
    ['a GIF', () => createSolidImage().gif().toBuffer()],
  ])('of %s receives a 415 that names the formats', async (_name, createFile) => {
    const response = await owner.uploadFile(await createFile());
    expect(response.status).toBe(415);
    expect(response.body.error.message).toContain('JPEG, PNG or WebP');
  });

  test.each(['jpeg', 'png', 'webp'] as const)(
    'of a truncated %s receives a 415',
    async (format) => {
      const noise = sharp(randomBytes(200 * 200 * 3), {
        raw: { width: 200, height: 200, channels: 3 },
      });
      const file = await noise.toFormat(format).toBuffer();
      expect((await owner.uploadFile(file.subarray(0, file.length * 0.9))).status).toBe(415);
    },
  );

  test('without a token receives its 401, even on a connection that closes', async () => {
    const file = await createPaddedJpeg(MAX_PHOTO_BYTES);
    const upload = await startPartialUpload({ url: server.url, token: 'unknown' }, file);
    expect(await upload.finish()).toBe(401);
  });

  test('leaves no temporary file', async () => {
    await owner.uploadFile(Buffer.from('not a picture'));
    expect(await server.listMediaFiles('incoming/')).toEqual([]);
  });

  test('that the client abandons leaves no temporary file', async () => {
    const countUploads = async () =>
      (await fs.readdir(path.join(server.mediaDirectory, 'incoming'))).length;
    const upload = await startPartialUpload(owner, await createPaddedJpeg(100_000));
    await waitUntil(async () => (await countUploads()) === 1);
    upload.abort();
    await waitUntil(async () => (await countUploads()) === 0);
  });
});

describe('a photo’s upload state', () => {
  test('changes from queued to uploaded for other devices when the file arrives', async () => {
    const creation = buildPhotoCreation();
    const { cursor, records } = await owner.applyOperation(creation);
    expect(records.photos).toMatchObject([{ uploadState: 'queued' }]);

    await owner.uploadFile(await createJpeg(), creation.input.mediaId);

    expect((await owner.pullChanges(cursor)).records.photos).toMatchObject([
      { uploadState: 'uploaded' },
    ]);
  });

  test('is uploaded at once if the file arrived first', async () => {
    const { mediaId } = await requireOkBody(owner.uploadFile(await createJpeg()));
    const { records } = await owner.applyOperation(buildPhotoCreation({ mediaId }));
    expect(records.photos).toMatchObject([{ uploadState: 'uploaded' }]);
  });
});

describe('deleting a photo', () => {
  test('removes its files before the response', async () => {
    const { id, mediaId } = await addUploadedPhoto(owner);
    await deletePhoto(id);
    expect(await server.listMediaFiles(mediaId)).toEqual([]);
  });

  test('keeps files that another photo uses', async () => {
    const { id, mediaId } = await addUploadedPhoto(owner);
    await owner.applyOperation(buildPhotoCreation({ mediaId }));
    await deletePhoto(id);
    expect(await server.listMediaFiles(mediaId)).toHaveLength(2);
  });
});

describe('the sweep', () => {
  async function sweepAfterDays(dayCount: number): Promise<void> {
    await server.database.query(
      'UPDATE media SET unclaimed_since = unclaimed_since - make_interval(days => $1)',
      [dayCount],
    );
    await server.runSweep();
  }

  test.each([
    [29, 2],
    [31, 0],
  ])('after %i days leaves %i files of an unclaimed upload', async (dayCount, expectedCount) => {
    const { mediaId } = await requireOkBody(owner.uploadFile(await createJpeg()));
    await sweepAfterDays(dayCount);
    expect(await server.listMediaFiles(mediaId)).toHaveLength(expectedCount);
  });

  test('keeps claimed uploads, whether the record or the file came first', async () => {
    await addUploadedPhoto(owner);
    const { mediaId } = await requireOkBody(owner.uploadFile(await createJpeg()));
    await owner.applyOperation(buildPhotoCreation({ mediaId }));
    await sweepAfterDays(31);
    expect(await server.listMediaFiles(owner.family.id)).toHaveLength(4);
  });

  test('never removes a file that the database does not know', async () => {
    const { mediaId } = await requireOkBody(owner.uploadFile(await createJpeg()));
    await server.database.query('DELETE FROM media WHERE id = $1', [mediaId]);
    await sweepAfterDays(31);
    expect(await server.listMediaFiles(mediaId)).toHaveLength(2);
  });

  test('keeps a file that was uploaded again while its removal was pending', async () => {
    const mediaId = randomUUID();
    await server.database.query('INSERT INTO media_deletions VALUES ($1, $2)', [
      owner.family.id,
      mediaId,
    ]);
    await uploadAndDownload(await createJpeg(), mediaId);
    await server.runSweep();
    expect(await server.listMediaFiles(mediaId)).toHaveLength(2);
  });

  test('removes an abandoned temporary directory but not a recent one', async () => {
    const incomingDirectory = path.join(server.mediaDirectory, 'incoming');
    await fs.mkdir(path.join(incomingDirectory, 'upload-recent'));
    await fs.mkdir(path.join(incomingDirectory, 'upload-abandoned'));
    await fs.utimes(path.join(incomingDirectory, 'upload-abandoned'), 0, 0);
    await server.runSweep();
    expect(await fs.readdir(incomingDirectory)).toEqual(['upload-recent']);
    await fs.rmdir(path.join(incomingDirectory, 'upload-recent'));
  });
});
