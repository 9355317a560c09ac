import { MAX_PHOTO_EDGE_PIXELS } from '@/domain/limits';
import { createImageEncoder } from '@/services/device/imageEncoder';
import type { EncodedImage, ImageEncoder, JpegOptions } from '@/services/device/platform';

async function encodeOnCanvas(
  source: Blob,
  { maxEdge, quality }: JpegOptions,
): Promise<EncodedImage> {
  const bitmap = await createImageBitmap(source);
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

/**
 * Imported JPEGs go through the app's own encoder. A canvas takes the two cases in which the web
 * build of expo-image-manipulator differs from a phone's: it turns transparency black, and it
 * resamples in JavaScript, which takes minutes for the photos of a keepsake book.
 */
export function createBrowserImageEncoder(): ImageEncoder {
  const appEncoder = createImageEncoder();
  return {
    async encodeJpeg(uri, options) {
      const source = await (await fetch(uri)).blob();
      const isJpegImport =
        source.type === 'image/jpeg' && options.maxEdge === MAX_PHOTO_EDGE_PIXELS;
      return isJpegImport ? appEncoder.encodeJpeg(uri, options) : encodeOnCanvas(source, options);
    },
  };
}
