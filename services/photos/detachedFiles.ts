import type { PhotoDependencies } from './dependencies';
import { listUserFiles, parseFileName } from './fileNames';
import type { PhotoStore } from './photoStore';
import { createUploadJournal } from './uploadJournal';

/** Tracks the user's files that no open family will upload, so that an only copy can still be saved. */
export function createDetachedFiles(dependencies: PhotoDependencies, store: PhotoStore) {
  const { session, platform } = dependencies;

  async function loadDetachedFiles(userId: string): Promise<void> {
    const fileNames = await listUserFiles(platform.files, userId);
    const { user, data } = session.store.getState();
    const detachedFileNames = fileNames.filter(
      (name) => parseFileName(name).familyId !== data?.family.id,
    );
    if (user?.id === userId) store.setState({ detachedFileNames });
  }

  async function discardDetachedFile(fileName: string): Promise<void> {
    const { id, ...owner } = parseFileName(fileName);
    const journal = createUploadJournal(dependencies, owner);
    await journal.loadEntries();
    await journal.removeEntry(id);
    await loadDetachedFiles(owner.userId);
  }

  return { loadDetachedFiles, discardDetachedFile };
}
