/** Every field that is set must match. */
export type PhotoFilter = { isFavorite?: true; childId?: string; dayDate?: string };

export type AlbumRouteParams = {
  /** A swipe moves between the photos that match `filter`. */
  PhotoDetail: { photoId: string; filter?: PhotoFilter };
  PhotoEditor: { photoId: string };
  PhotoZoom: { photoId: string };
  /** `date` is the day to which the user was adding a photo. */
  PhotoPermission: { source: 'camera' | 'library'; date?: string };
};
