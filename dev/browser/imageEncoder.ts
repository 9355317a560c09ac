import { createImageEncoder } from '@/services/device/imageEncoder';
import type { ImageEncoder } from '@/services/device/platform';

async function flattenOntoWhite(uri: string): Promise<string> {
  const source = await (await fetch(uri)).blob();
  if (source.type === 'image/jpeg') return uri;

  const bitmap = await createImageBitmap(source);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2D context.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, bitmap.width, bitmap.height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return URL.createObjectURL(await canvas.convertToBlob());
}

/** The app's own encoder, except that a browser would turn transparent pixels black. */
export function createBrowserImageEncoder(): ImageEncoder {
  const { encodeJpeg } = createImageEncoder();
  return { encodeJpeg: async (uri, options) => encodeJpeg(await flattenOntoWhite(uri), options) };
}
