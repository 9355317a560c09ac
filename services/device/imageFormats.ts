export const JPEG_FORMAT = { extension: '.jpg', mimeType: 'image/jpeg' };
const WEBP_FORMAT = { extension: '.webp', mimeType: 'image/webp' };

/** `path` is the name or URI of a file that ImageEncoder wrote, or of a copy of one. */
export function getImageFormat(path: string) {
  return path.endsWith(WEBP_FORMAT.extension) ? WEBP_FORMAT : JPEG_FORMAT;
}
