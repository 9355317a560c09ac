import { Mutex, Semaphore } from 'async-mutex';
import sharp from 'sharp';

import { Rejection } from '@/domain/errors';
import { MAX_PHOTO_EDGE_PIXELS } from '@/domain/limits';

import type { MediaFiles } from './mediaStore';

const ALLOWED_FORMATS = ['jpeg', 'png', 'webp'];
const ALLOWED_DECODERS = ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'];
// Optimized Huffman tables would make the encoder buffer the whole image.
const IMAGE_ENCODING = { quality: 86, optimizeCoding: false };
const THUMBNAIL_ENCODING = { quality: 78 };
const PRINT_ENCODING = { quality: 72 };
const THUMBNAIL_EDGE_PIXELS = 512;

// One image at a time bounds memory, and leaves libuv's other threads to files and password hashes.
const decoderMutex = new Mutex();
// A queue of its own, so that someone's keepsake book never delays an upload.
const downsizeSemaphore = new Semaphore(2);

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
function encodeImage(filePath: string): Promise<Buffer> {
  return sharp(filePath, { limitInputPixels: MAX_PHOTO_EDGE_PIXELS ** 2, autoOrient: true })
    .flatten({ background: 'white' })
    .jpeg(IMAGE_ENCODING)
    .toBuffer()
    .catch(rejectDamagedFile);
}

function encodeWithin(
  image: Buffer | string,
  maxEdge: number,
  encoding: { quality: number },
): Promise<Buffer> {
  return sharp(image)
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg(encoding)
    .toBuffer();
}

/** Returns a smaller copy of the stored JPEG at `filePath`, for printing. */
export function downsizeImage(filePath: string, maxEdge: number): Promise<Buffer> {
  return downsizeSemaphore.runExclusive(() => encodeWithin(filePath, maxEdge, PRINT_ENCODING));
}

/** Validates an upload by decoding all of it, and re-encodes it as upright JPEGs. */
export function processImage(filePath: string): Promise<MediaFiles> {
  return decoderMutex.runExclusive(async () => {
    await validateHeader(filePath);
    const image = await encodeImage(filePath);
    return {
      image,
      thumbnail: await encodeWithin(image, THUMBNAIL_EDGE_PIXELS, THUMBNAIL_ENCODING),
    };
  });
}
