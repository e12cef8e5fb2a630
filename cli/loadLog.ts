import { readFile, stat } from 'node:fs/promises';
import type { ImportOptions, ImportQuestion } from '../src/domain/import/importedHistory';
import { checkFileSize, parseLogFile } from '../src/domain/import/parseLogFile';
import { getErrorMessage } from '../src/utils/getErrorMessage';
import { applyMarkerOption, listMarkerWarnings, type KindsByMarker } from './markerOption';
import { buildBackupLog, buildCsvLog, type TrainingLog } from './TrainingLog';
import { UsageError } from './UsageError';

export type LoadLog = () => Promise<TrainingLog>;

interface LoadOptions extends ImportOptions {
  kindsByMarker?: KindsByMarker;
}

function describeQuestion({ option, lineNumber, example }: ImportQuestion): string {
  return option === 'unit'
    ? `Line ${lineNumber}: the weight ${example} has no unit. Pass --unit kg or --unit lb.`
    : `Line ${lineNumber}: the date ${example} is ambiguous. Pass --date-order dmy if the day comes first, or --date-order mdy if the month does.`;
}

async function parseLog(
  text: string,
  modifiedAt: number,
  { kindsByMarker = new Map(), ...options }: LoadOptions,
): Promise<TrainingLog> {
  const result = await parseLogFile(text, options);
  switch (result.status) {
    case 'refused':
      throw new UsageError(result.message);
    case 'ambiguous':
      throw new UsageError(describeQuestion(result));
    case 'backup':
      return buildBackupLog(result.backup.records, Date.parse(result.backup.exportedAt));
    case 'history':
      return buildCsvLog(
        applyMarkerOption(result.history, kindsByMarker),
        modifiedAt,
        listMarkerWarnings(result.history, kindsByMarker),
      );
  }
}

/** Creates a loader that parses the file at `path` again only after it changes. */
export function createLogLoader(path: string, options: LoadOptions): LoadLog {
  let cache: { version: string; log: TrainingLog } | undefined;

  function throwReadError(error: unknown): never {
    throw new UsageError(`Cannot read --log-file: ${getErrorMessage(error)}`);
  }

  return async () => {
    const stats = await stat(path).catch(throwReadError);
    if (!stats.isFile()) {
      throw new UsageError(`--log-file must be a regular file; received "${path}"`);
    }
    const refusal = checkFileSize(stats.size);
    if (refusal) {
      throw new UsageError(refusal.message);
    }
    const version = `${stats.mtimeMs} ${stats.size}`;
    if (cache?.version !== version) {
      const text = await readFile(path, 'utf8').catch(throwReadError);
      cache = { version, log: await parseLog(text, stats.mtimeMs, options) };
    }
    return cache.log;
  };
}
