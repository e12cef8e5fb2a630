import type { Bytes } from '../../../src/domain/photos/photoFile';

export function createFakePhotoFileStore() {
  const store = {
    /** Keyed by `setId/fileName`. */
    files: new Map<string, Bytes>(),
    readPaths: [] as string[],
    /** Once this reaches 0, a write leaves a truncated file and rejects, as on a full disk. */
    remainingWriteCount: Infinity,

    async readFile(setId: string, fileName: string) {
      store.readPaths.push(`${setId}/${fileName}`);
      return store.files.get(`${setId}/${fileName}`) ?? null;
    },
    async writeFile(setId: string, fileName: string, bytes: Bytes) {
      if (store.remainingWriteCount === 0) {
        store.files.set(`${setId}/${fileName}`, bytes.slice(0, 1));
        throw new Error(`Simulated full disk for file "${fileName}"`);
      }
      store.remainingWriteCount -= 1;
      store.files.set(`${setId}/${fileName}`, bytes);
    },
    async deleteSet(setId: string) {
      store.files = new Map([...store.files].filter(([path]) => !path.startsWith(`${setId}/`)));
    },
    async deleteAll() {
      store.files.clear();
    },
  };
  return store;
}
