import { MAX_PHOTO_BYTES } from './limits';

export const PHOTO_TOO_LARGE = `A photo can be up to ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`;

export type MediaUrls = { mediaId: string; mediaUrl: string; thumbUrl: string };

/** The URLs are relative to the API, and need a member's bearer token. */
export function getMediaUrls(mediaId: string): MediaUrls {
  return { mediaId, mediaUrl: `/media/${mediaId}`, thumbUrl: `/media/${mediaId}/thumbnail` };
}
