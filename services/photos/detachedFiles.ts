import type { PhotoDependencies } from './dependencies';
import { listUserFiles, parseFileName } from './fileNames';
import type { PhotoStore } from './photoStore';
import { createUploadJournal } from './uploadJournal';

/** Tracks the user's files while no family is open, so that an only copy can still be saved. */
export function createDetachedFiles(dependencies: PhotoDependencies, store: PhotoStore) {
  const { session, platform } = dependencies;

  async function loadDetachedFiles(userId: string): Promise<void> {
    const detachedFileNames = await listUserFiles(platform.files, userId);
    const { user, data } = session.store.getState();
    if (user?.id === userId && !data) store.setState({ detachedFileNames });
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
