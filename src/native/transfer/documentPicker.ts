import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { ab2str, binaryLikeToArrayBuffer } from 'react-native-quick-crypto';
import type { DocumentPicker, PickedDocument } from '../../services/transfer/DocumentPicker';

/** Returns the path of a copy of `uri`, which on Android is a `content:` URI. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy uri "${uri}": ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
}

/** Decodes natively. `readFile` decodes UTF-8 in JavaScript, which takes seconds for a large backup. */
async function readUtf8File(path: string): Promise<string> {
  const bytes = binaryLikeToArrayBuffer(await readFile(path, 'base64'), 'base64');
  const text = ab2str(bytes, 'utf8');
  // JSI leaves the result for invalid bytes unspecified, so the text could be truncated.
  if (binaryLikeToArrayBuffer(text, 'utf8').byteLength !== bytes.byteLength) {
    throw new Error(`The file at path "${path}" is not valid UTF-8`);
  }
  return text;
}

async function openPicker(): Promise<PickedDocument> {
  // No type filter: providers label CSV files with many different MIME types.
  const [{ uri, name, size }] = await pick();
  let copyPath: string | undefined;
  const getCopyPath = async (): Promise<string> => (copyPath ??= await copyToCache(uri));
  return {
    name: name ?? 'Your file',
    byteCount: size ?? (await stat(await getCopyPath())).size,
    readText: async () => readUtf8File(await getCopyPath()),
    async release() {
      if (copyPath) {
        await unlink(copyPath);
      }
    },
  };
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      return await openPicker();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
