import { parseHistoryCsv, type CsvResult } from './csv/parseHistoryCsv';
import {
  NOT_UTF8_REFUSAL,
  refuseFile,
  type ImportOptions,
  type ImportRefusal,
  type ProgressListener,
} from './importedHistory';
import { parseBackup, type BackupResult } from './parseBackup';

const MAX_FILE_MEGABYTES = 50;

/** Refuses a file that is too large. Call it before reading the file. */
export function checkFileSize(byteCount: number): ImportRefusal | null {
  return byteCount > MAX_FILE_MEGABYTES * 1_000_000
    ? refuseFile(`This file is over the limit of ${MAX_FILE_MEGABYTES} MB.`)
    : null;
}

/** Parses the text of an Ironsage backup or of a CSV export. */
export async function parseLogFile(
  fileText: string,
  options: ImportOptions = {},
  onProgress?: ProgressListener,
): Promise<BackupResult | CsvResult> {
  const text = fileText.replace(/^\uFEFF/, '');
  if (text.includes('\0')) {
    return NOT_UTF8_REFUSAL;
  }
  const firstCharacter = /\S/.exec(text)?.[0];
  if (!firstCharacter) {
    return refuseFile('This file is empty.');
  }
  return firstCharacter === '{' ? parseBackup(text) : parseHistoryCsv(text, options, onProgress);
}
