import { buildPhoto } from '@/test/support/records';

import { toFailure, toSuccess } from '../../result';
import { loadKeepsakePhotos } from '../loadKeepsakePhotos';
import { getKeepsakeJpegOptions, selectPhotosEvenly } from '../photoBudget';

const PRINTABLE_PHOTO = { dataUri: 'data:image/jpeg;base64,', width: 4, height: 3, note: '' };
const photos = Array.from({ length: 10 }, () => buildPhoto());

function createOptions(overrides = {}) {
  return {
    loadPhoto: jest.fn(async () => toSuccess(PRINTABLE_PHOTO)),
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

describe('loadKeepsakePhotos', () => {
  it('reports progress after each photo', async () => {
    const options = createOptions();
    await loadKeepsakePhotos(photos.slice(0, 3), options);
    expect(options.onProgress.mock.calls).toEqual([[1], [2], [3]]);
  });

  it('lists a photo that failed, and loads the rest', async () => {
    const failure = toFailure({ kind: 'offline', message: 'No connection.' });
    const loadPhoto = async (photo) => (photo === photos[4] ? failure : toSuccess(PRINTABLE_PHOTO));
    const result = await loadKeepsakePhotos(photos, createOptions({ loadPhoto }));
    expect(result.missingPhotos).toEqual([{ photo: photos[4], reason: 'No connection.' }]);
    expect(result.loadedPhotos.size).toBe(9);
  });

  it('loads only the missing photo on a retry', async () => {
    const cachedPhotos = new Map(photos.slice(1).map(({ id }) => [id, PRINTABLE_PHOTO]));
    const options = createOptions({ cachedPhotos });
    await loadKeepsakePhotos(photos, options);
    expect(options.loadPhoto.mock.calls).toEqual([[photos[0], getKeepsakeJpegOptions(10)]]);
  });

  it('keeps at most three loads in flight', async () => {
    let activeCount = 0;
    let peakCount = 0;
    async function loadPhoto() {
      activeCount += 1;
      peakCount = Math.max(peakCount, activeCount);
      await new Promise((resolve) => setTimeout(resolve));
      activeCount -= 1;
      return toSuccess(PRINTABLE_PHOTO);
    }
    await loadKeepsakePhotos(photos, createOptions({ loadPhoto }));
    expect(peakCount).toBe(3);
  });

  it('starts no further load once it is aborted', async () => {
    const controller = new AbortController();
    const loadPhoto = jest.fn(async () => {
      controller.abort();
      return toSuccess(PRINTABLE_PHOTO);
    });
    const options = createOptions({ loadPhoto, signal: controller.signal });
    expect(await loadKeepsakePhotos(photos, options)).toBeNull();
    expect(loadPhoto).toHaveBeenCalledTimes(1);
    expect(options.onProgress).not.toHaveBeenCalled();
  });
});

describe('the photo budget', () => {
  it.each([
    [1, 1600],
    [100, 1000],
    [400, 500],
  ])('gives each of %i photos a long edge of %i pixels', (photoCount, maxEdge) => {
    expect(getKeepsakeJpegOptions(photoCount).maxEdge).toBe(maxEdge);
  });

  it('selects a group’s favorite before its earlier photos', () => {
    const favorite = buildPhoto({ isFavorite: true });
    expect([...selectPhotosEvenly([[...photos, favorite]], 1)]).toEqual([favorite]);
  });
});
