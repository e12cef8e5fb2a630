import { StorageReadError, StorageWriteError } from '../storage/database/storageErrors';

/** Returns what to tell the lifter about an action that threw `error`. */
export function describeError(error: unknown): string {
  if (error instanceof StorageWriteError) {
    return 'Couldn’t save. Nothing was lost. Check that the phone has free space, then try again.';
  }
  if (error instanceof StorageReadError) {
    return 'Part of your log couldn’t be read, so nothing was changed.';
  }
  return 'That didn’t work. Try again.';
}
