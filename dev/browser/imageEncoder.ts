import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { createImageEncoder } from '@/services/device/imageEncoder';
import type { ImageEncoder } from '@/services/device/platform';

/** A canvas encodes transparent pixels as black. `extent` exists only in the browser. */
async function flattenOntoWhite(uri: string): Promise<string> {
  const { type } = await (await fetch(uri)).blob();
  if (type === 'image/jpeg') return uri;

  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const image = await context.extent({ width, height, backgroundColor: 'white' }).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
}

export function createBrowserImageEncoder(): ImageEncoder {
  const { encodeJpeg } = createImageEncoder();
  return { encodeJpeg: async (uri, options) => encodeJpeg(await flattenOntoWhite(uri), options) };
}
