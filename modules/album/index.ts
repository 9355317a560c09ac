export { AddPhotoButton } from './adding/AddPhotoButton';
export { PermissionPanel } from './adding/PermissionPanel';
export { PhotoImportHost } from './adding/PhotoImportHost';
export { DayPhotos } from './grid/DayPhotos';
export { PhotoThumbnail } from './images/PhotoThumbnail';
