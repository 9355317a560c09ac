import type { FileStore } from '../device/platform';

export type PhotoOwner = { userId: string; familyId: string };

/** The name holds the owner, so that a file can be attributed even without its journal entry. */
export function formatFileName(
  { userId, familyId }: PhotoOwner,
  id: string,
  extension: string,
): string {
  return `${userId}_${familyId}_${id}${extension}`;
}

export function parseFileName(fileName: string): PhotoOwner & { id: string } {
  const [userId = '', familyId = '', id = ''] = fileName.split(/[_.]/);
  return { userId, familyId, id };
}

export async function listUserFiles(files: FileStore, userId: string): Promise<string[]> {
  return (await files.listPhotos()).filter((name) => parseFileName(name).userId === userId);
}
