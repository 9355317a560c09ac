import { Mutex } from 'async-mutex';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { EncodedImage, ImageEncoder, JpegOptions } from './platform';

/**
 * Android's JPEG encoder turns transparent pixels black, and the manipulator cannot fill them. A
 * source that may have some keeps them as WebP, which the server flattens onto white.
 */
function getSaveFormat(sourceUri: string): SaveFormat {
  const mayHaveAlpha = /\.(png|gif|webp)$/i.test(sourceUri);
  return Platform.OS === 'android' && mayHaveAlpha ? SaveFormat.WEBP : SaveFormat.JPEG;
}

async function encodeImage(
  sourceUri: string,
  { maxEdge, quality }: JpegOptions,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;

  try {
    // The picker's dimensions may be missing or 0, so measure the decoded, upright image.
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxEdge) {
      // resize() preserves the aspect ratio only when it is given a single edge.
      context.resize(original.width >= original.height ? { width: maxEdge } : { height: maxEdge });
      resized = await context.renderAsync();
    }
    const { uri, width, height } = await (resized ?? original).saveAsync({
      format: getSaveFormat(sourceUri),
      compress: quality,
    });
    return { uri, width, height };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

export function createImageEncoder(): ImageEncoder {
  // A decoded 48-megapixel photo occupies about 200 MB.
  const mutex = new Mutex();

  return {
    encodeImage: (sourceUri, options) => mutex.runExclusive(() => encodeImage(sourceUri, options)),
  };
}
