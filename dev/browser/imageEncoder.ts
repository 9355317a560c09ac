import { createImageEncoder } from '@/services/device/imageEncoder';
import type { ImageEncoder } from '@/services/device/platform';

async function flattenOntoWhite(bitmap: ImageBitmap): Promise<string> {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2D context.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, bitmap.width, bitmap.height);
  context.drawImage(bitmap, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob());
}

async function loadOpaqueImage(uri: string): Promise<string> {
  const source = await (await fetch(uri)).blob();
  // This rejects a truncated file, which the manipulator's <img> would decode in part.
  const bitmap = await createImageBitmap(source);
  try {
    return source.type === 'image/jpeg' ? uri : await flattenOntoWhite(bitmap);
  } finally {
    bitmap.close();
  }
}

/** The app's own encoder, except that a browser would turn transparent or missing pixels black. */
export function createBrowserImageEncoder(): ImageEncoder {
  const { encodeImage } = createImageEncoder();
  return { encodeImage: async (uri, options) => encodeImage(await loadOpaqueImage(uri), options) };
}
