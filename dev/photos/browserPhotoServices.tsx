import { clear, createStore, del, get, set } from 'idb-keyval';
import { getPhotoFileName, PHOTO_FILES, type Bytes } from '../../src/domain/photos/photoFile';
import type { DecodedImage } from '../../src/services/photos/DecodedImage';
import type { PhotoFileStore } from '../../src/services/photos/PhotoFileStore';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function createBrowserPhotoFileStore(name: string): PhotoFileStore {
  const store = createStore(name, 'files');
  return {
    readFile: async (setId, fileName) => (await get<Bytes>([setId, fileName], store)) ?? null,
    writeFile: (setId, fileName, bytes) => set([setId, fileName], bytes, store),
    async deleteSet(setId) {
      await Promise.all(PHOTO_FILES.map(file => del([setId, getPhotoFileName(file)], store)));
    },
    deleteAll: () => clear(store),
  };
}

export async function decodeBrowserImage(jpeg: Bytes): Promise<DecodedImage> {
  const url = URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
  return {
    View: ({ resizeMode }) => (
      <img alt="" src={url} draggable={false} style={{ ...FILL_STYLE, objectFit: resizeMode }} />
    ),
    dispose: () => URL.revokeObjectURL(url),
  };
}
