export type AlbumRouteParams = { PhotoDetail: { photoId: string } };
