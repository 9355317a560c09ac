import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { createDialogGuard } from '../device/dialogGuard';
import type { PickedPhoto } from '../device/platform';
import { getFamilyPrefix } from '../storage/keys';
import { parseStoredValue } from '../storage/keyValueStorage';
import type { PhotoDependencies } from './dependencies';
import { importPhoto, type DayLink, type ImportOptions } from './importPhoto';
import type { ImportProgress, ImportReport } from './photoStore';
import type { UploadQueue } from './uploadQueue';

export type PhotoSource = 'camera' | 'library';

/** `finished` includes a cancelled picker. An ImportReport tells how each photo fared. */
export type PickerOutcome = 'finished' | 'permissionDenied' | 'pickerFailed';

type ImportListener = {
  onProgress(progress: ImportProgress): void;
  onFinish(report: ImportReport): void;
};

export type PhotoImporter = ReturnType<typeof createPhotoImporter>;

const dayLinkSchema = z.object({ dayDate: z.string(), dayPlanId: z.string() }).partial();

// For example, expo-image-picker's ERR_USER_REJECTED_PERMISSIONS.
const permissionErrorSchema = z.object({ code: z.string().includes('PERMISSION') });

/** Opens the camera or the library, and imports what it returns one photo at a time. */
export function createPhotoImporter(
  dependencies: PhotoDependencies,
  queue: UploadQueue,
  listener: ImportListener,
) {
  const { storage, platform } = dependencies;
  const { photoPicker } = platform;
  const dayLinkKey = `${getFamilyPrefix(queue.owner.userId, queue.owner.familyId)}picker-day-link`;
  const importMutex = new Mutex();
  const runUnlessOpen = createDialogGuard();

  async function importPhotos(photos: PickedPhoto[], options: ImportOptions): Promise<void> {
    if (photos.length === 0) return;
    const dayDate = options.dayLink.dayDate ?? null;
    const report: ImportReport = { dayDate, importedPhotos: [], failureMessages: [] };

    await importMutex.runExclusive(async () => {
      for (const [completedCount, photo] of photos.entries()) {
        listener.onProgress({ completedCount, totalCount: photos.length });
        const result = await importPhoto(dependencies, queue, photo, options);
        if (result.ok) report.importedPhotos.push(result.value);
        else report.failureMessages.push(result.failure.message);
      }
      listener.onFinish(report);
    });
  }

  async function pickAndImport(source: PhotoSource, dayLink: DayLink): Promise<PickerOutcome> {
    const isCamera = source === 'camera';
    if (isCamera && !(await photoPicker.requestCameraPermission()).isGranted)
      return 'permissionDenied';

    const photos = await runUnlessOpen(async () => {
      // Android may kill the app while the picker is open.
      await storage.setItem(dayLinkKey, JSON.stringify(dayLink));
      return isCamera ? photoPicker.takePhoto() : photoPicker.pickPhotos();
    });
    // A double tap must leave the stored link to the picker that is open.
    if (!photos) return 'finished';
    await Promise.all([
      storage.removeItem(dayLinkKey),
      importPhotos(photos, { dayLink, isJustTaken: isCamera }),
    ]);
    return 'finished';
  }

  return {
    addPhotos: (source: PhotoSource, dayLink: DayLink): Promise<PickerOutcome> =>
      pickAndImport(source, dayLink).catch((error) =>
        permissionErrorSchema.safeParse(error).success ? 'permissionDenied' : 'pickerFailed',
      ),

    /** Imports the result of a picker that this owner had open when Android killed the app. */
    async recoverPendingPhotos(): Promise<void> {
      const dayLink = parseStoredValue(dayLinkSchema, await storage.getItem(dayLinkKey));
      if (!dayLink) return;
      await storage.removeItem(dayLinkKey);
      // The device may have moved since, so its location would not be the photo's.
      await importPhotos(await photoPicker.getPendingPhotos(), { dayLink, isJustTaken: false });
    },
  };
}
