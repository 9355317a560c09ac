import { Semaphore } from 'async-mutex';
import sharp from 'sharp';

import { Rejection } from '@/domain/errors';
import { MAX_PHOTO_EDGE_PIXELS } from '@/domain/limits';

import type { MediaFiles } from './mediaStore';

const ALLOWED_FORMATS = ['jpeg', 'png', 'webp'];
const ALLOWED_DECODERS = ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'];
const IMAGE_QUALITY = 88;
const THUMBNAIL_QUALITY = 78;
const THUMBNAIL_EDGE_PIXELS = 512;

// Bounds memory, and leaves two of libuv's four threads for file access and password hashing.
const decoderSemaphore = new Semaphore(2);

// Each file is read once, so libvips's cache would only hold memory and descriptors.
sharp.cache(false);

/** Keeps uploads away from libvips's other parsers, such as SVG's. It affects the whole process. */
export function blockUnusedDecoders(): void {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ALLOWED_DECODERS });
}

function rejectFormat(): never {
  throw new Rejection('unsupported_media', 'This file is not a JPEG, PNG or WebP picture.');
}

function rejectDamagedFile(): never {
  throw new Rejection('unsupported_media', 'This picture is damaged or incomplete.');
}

async function validateHeader(filePath: string): Promise<void> {
  const header = sharp(filePath, { limitInputPixels: false });
  const { format, width, height } = await header.metadata().catch(rejectFormat);
  if (!ALLOWED_FORMATS.includes(format)) rejectFormat();
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    const message = `A photo can be up to ${MAX_PHOTO_EDGE_PIXELS} pixels on its longest edge.`;
    throw new Rejection('too_large', message);
  }
}

// sharp writes no metadata unless asked to, so the output has no EXIF, GPS or XMP.
function encodeJpeg(filePath: string, maxEdgePixels: number, quality: number): Promise<Buffer> {
  return sharp(filePath, { limitInputPixels: MAX_PHOTO_EDGE_PIXELS ** 2, autoOrient: true })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer()
    .catch(rejectDamagedFile);
}

/** Validates an upload by decoding all of it, and re-encodes it as upright JPEGs. */
export function processImage(filePath: string): Promise<MediaFiles> {
  return decoderSemaphore.runExclusive(async () => {
    await validateHeader(filePath);
    return {
      image: await encodeJpeg(filePath, MAX_PHOTO_EDGE_PIXELS, IMAGE_QUALITY),
      thumbnail: await encodeJpeg(filePath, THUMBNAIL_EDGE_PIXELS, THUMBNAIL_QUALITY),
    };
  });
}
