import { Mutex } from 'async-mutex';

import type { EncodedImage, ImageEncoder, JpegOptions } from '@/services/device/platform';

// The web build of expo-image-manipulator encodes a full-size PNG on every render and resamples in
// JavaScript, which is several times slower than drawing on a canvas directly.
async function encodeJpeg(uri: string, { maxEdge, quality }: JpegOptions): Promise<EncodedImage> {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2D context.');
  // JPEG would encode transparent pixels as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export function createBrowserImageEncoder(): ImageEncoder {
  const mutex = new Mutex();
  return { encodeJpeg: (uri, options) => mutex.runExclusive(() => encodeJpeg(uri, options)) };
}
