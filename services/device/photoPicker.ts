import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { readCaptureTime } from './captureTime';
import { createDialogGuard } from './dialogGuard';
import { toPermission } from './permissions';
import type { PhotoPicker, PickedPhoto } from './platform';

// Quality 1 makes the picker copy the original, so that a photo is compressed only once.
const CAMERA_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true, quality: 1 };

const LIBRARY_OPTIONS: ImagePickerOptions = {
  ...CAMERA_OPTIONS,
  allowsMultipleSelection: true,
  orderedSelection: true,
};

function toPickedPhotos(result?: ImagePickerResult | null): PickedPhoto[] {
  const assets = result?.assets ?? [];
  return assets.map(({ uri, exif }) => ({ uri, capturedAt: readCaptureTime(exif) }));
}

export function createPhotoPicker(): PhotoPicker {
  const runUnlessOpen = createDialogGuard();

  return {
    requestCameraPermission: async () => toPermission(await requestCameraPermissionsAsync()),

    async takePhoto() {
      return toPickedPhotos(await runUnlessOpen(() => launchCameraAsync(CAMERA_OPTIONS)));
    },

    async pickPhotos() {
      return toPickedPhotos(await runUnlessOpen(() => launchImageLibraryAsync(LIBRARY_OPTIONS)));
    },

    async getPendingPhotos() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? toPickedPhotos(result) : [];
    },
  };
}
