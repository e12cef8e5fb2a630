import type { CapturedPhoto } from '../../domain/photos/photoFile';
import type { PhotoSetReference, Pose } from '../../domain/photos/photoSet';
import { createTaskQueue } from '../../utils/taskQueue';
import {
  deletePhotoSet,
  eraseAllPhotos,
  runPendingCleanup,
  type DeletionOrigin,
} from './deletePhotos';
import { createImageSession, type ImageResult, type ImageSession } from './imageSession';
import { savePhotoSet, type EncryptedPhotoSet } from './savePhotos';
import { exportPhotoSet, restorePhotoSet } from './transferPhotos';
import type { VaultContext } from './VaultContext';

/** The only access to photo files and keys. Images load only while it is unlocked. */
export interface PhotoVault extends Pick<ImageSession, 'loadImage' | 'decodeCapturedPhoto'> {
  unlock(): void;
  /** Disposes every decoded image. */
  lock(): void;
  saveSet(photos: Record<Pose, CapturedPhoto>, takenAt: number): Promise<PhotoSetReference>;
  deleteSet(setId: string, origin: DeletionOrigin): Promise<void>;
  eraseAll(): Promise<void>;
  /** Decrypts no image. Resolves null when the set, its key or all of its files are missing. */
  exportSet(setId: string): Promise<EncryptedPhotoSet | null>;
  /** Stores or replaces a set under this device's key, unless its deletion is queued. */
  restoreSet(set: EncryptedPhotoSet, cloudRecordId: string): Promise<void>;
  /** Completes a deletion, or rolls back a save, that was interrupted. */
  runCleanup(): Promise<void>;
}

const LOCKED: ImageResult = { status: 'locked' };

export function createPhotoVault(context: VaultContext): PhotoVault {
  const runTask = createTaskQueue();
  let session: ImageSession | null = null;

  function runChange<T>(change: () => Promise<T>): Promise<T> {
    return runTask(async () => {
      // The cleanup log has one entry, and an unfinished erase would delete a later set.
      await runPendingCleanup(context);
      return change().finally(() => session?.clearKeys());
    });
  }

  return {
    unlock() {
      session ??= createImageSession(context);
    },
    lock() {
      session?.close();
      session = null;
    },
    loadImage: async (set, file) => session?.loadImage(set, file) ?? LOCKED,
    decodeCapturedPhoto: async (photo, size) => session?.decodeCapturedPhoto(photo, size) ?? LOCKED,
    saveSet: (photos, takenAt) => runChange(() => savePhotoSet(context, photos, takenAt)),
    deleteSet: (setId, origin) => runChange(() => deletePhotoSet(context, setId, origin)),
    eraseAll: () => runChange(() => eraseAllPhotos(context)),
    exportSet: setId => runTask(() => exportPhotoSet(context, setId)),
    restoreSet: (set, cloudRecordId) =>
      runChange(() => restorePhotoSet(context, set, cloudRecordId)),
    runCleanup: () => runTask(() => runPendingCleanup(context)),
  };
}
