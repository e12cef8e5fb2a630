import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { PhotoFileStore } from '../../services/photos/PhotoFileStore';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/photos`;

async function deleteDirectory(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const devicePhotoFileStore: PhotoFileStore = {
  async readFile(setId, fileName) {
    const path = `${ROOT_DIRECTORY}/${setId}/${fileName}`;
    return (await exists(path))
      ? new Uint8Array(toByteArray(await readFile(path, 'base64')))
      : null;
  },
  async writeFile(setId, fileName, bytes) {
    const directory = `${ROOT_DIRECTORY}/${setId}`;
    await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
    await writeFile(`${directory}/${fileName}`, fromByteArray(bytes), 'base64');
  },
  deleteSet: setId => deleteDirectory(`${ROOT_DIRECTORY}/${setId}`),
  deleteAll: () => deleteDirectory(ROOT_DIRECTORY),
};
