import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { ab2str, binaryLikeToArrayBuffer } from 'react-native-quick-crypto';
import Share from 'react-native-share';
import type { FileSharing } from '../../services/device/FileSharing';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`;

/** Encodes natively. `writeFile` encodes UTF-8 in JavaScript, which takes seconds for a large backup. */
function writeUtf8File(path: string, content: string): Promise<void> {
  return writeFile(path, ab2str(binaryLikeToArrayBuffer(content, 'utf8'), 'base64'), 'base64');
}

export const deviceFileSharing: FileSharing = {
  async shareTextFile({ name, mimeType, content }) {
    // An Android app reads the file after `open` resolves, so it stays until the next export.
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
    await mkdir(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${name}`;
    await writeUtf8File(path, content);
    const result = await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
    return result.success ? 'shared' : 'cancelled';
  },
};
