import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../../services/device/FileSharing';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`;

export const deviceFileSharing: FileSharing = {
  async shareTextFile({ name, mimeType, content }) {
    // An Android app reads the file after `open` resolves, so it stays until the next export.
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
    await mkdir(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${name}`;
    await writeFile(path, content, 'utf8');
    const result = await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
    return result.success ? 'shared' : 'cancelled';
  },
};
