export type MediaUrls = { mediaId: string; mediaUrl: string; thumbUrl: string };

/** The URLs are relative to the API, and need a member's bearer token. */
export function getMediaUrls(mediaId: string): MediaUrls {
  return { mediaId, mediaUrl: `/media/${mediaId}`, thumbUrl: `/media/${mediaId}/thumbnail` };
}
