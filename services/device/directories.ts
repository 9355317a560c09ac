import { Directory, Paths } from 'expo-file-system';

// The last three are where expo-image-picker, expo-image-manipulator and expo-print write.
const CACHE_DIRECTORY_NAMES = [
  'downloads',
  'documents',
  'ImagePicker',
  'ImageManipulator',
  'Print',
] as const;

export function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

export function getCacheDirectory(name: (typeof CACHE_DIRECTORY_NAMES)[number]): Directory {
  return new Directory(Paths.cache, name);
}

/** Every cache directory that may hold a family's photos or documents. */
export function listCacheDirectories(): Directory[] {
  return CACHE_DIRECTORY_NAMES.map(getCacheDirectory);
}

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}
