import type { Bytes } from '../../domain/photos/photoFile';

/** A directory per photo set, excluded from the system's backups. */
export interface PhotoFileStore {
  /** Resolves null when the file is missing. */
  readFile(setId: string, fileName: string): Promise<Bytes | null>;
  writeFile(setId: string, fileName: string, bytes: Bytes): Promise<void>;
  /** Both deletions also succeed when there is nothing to delete. */
  deleteSet(setId: string): Promise<void>;
  deleteAll(): Promise<void>;
}
