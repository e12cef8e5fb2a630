import { checkMonthSizes } from '../../domain/import/checkMonthSizes';
import {
  refuseFile,
  type ImportOptions,
  type ImportQuestion,
  type ImportRefusal,
  type ProgressListener,
} from '../../domain/import/importedHistory';
import type { ImportReview } from '../../domain/import/importReview';
import type { Backup } from '../../domain/export/backup';
import type { BackupResult } from '../../domain/import/parseBackup';
import { checkFileSize, parseLogFile } from '../../domain/import/parseLogFile';
import { restoreLogRecords } from '../../storage/transfer/backupRepository';
import {
  buildImportReview,
  deleteImportRecords,
  saveImportRecords,
  type ImportReceipt,
} from '../../storage/transfer/importRepository';
import { deviceSettingsChanged, selectDeviceSettings } from '../device/deviceSettingsSlice';
import { runTransaction } from '../log/logThunks';
import { draftChanged } from '../onboarding/onboardingSlice';
import { flushSettings } from '../persistence/storageThunks';
import type { AppThunk } from '../types';

export interface LogFile {
  status: 'picked';
  name: string;
  text: string;
}

export type ReviewResult =
  { status: 'review'; review: ImportReview } | ImportQuestion | BackupResult;

/** Opens the file picker and reads the file. Resolves null when the lifter cancels. */
export function pickLogFile(
  onProgress: ProgressListener,
): AppThunk<Promise<LogFile | ImportRefusal | null>> {
  return async (_dispatch, _getState, { services }) => {
    const document = await services.documentPicker.pickDocument();
    if (!document) {
      return null;
    }
    const { name, byteCount, readText, release } = document;
    try {
      await onProgress(0);
      return checkFileSize(byteCount) ?? { status: 'picked', name, text: await readText() };
    } catch {
      return refuseFile(
        'This file couldn’t be opened as text. Check that it has downloaded, and that it is a backup or a UTF-8 CSV.',
      );
    } finally {
      await release();
    }
  };
}

/** Parses a file and compares it with the log. Nothing is saved. */
export function reviewLogFile(
  text: string,
  options?: ImportOptions,
  onProgress?: ProgressListener,
): AppThunk<Promise<ReviewResult>> {
  return async (_dispatch, _getState, { database }) => {
    const result = await parseLogFile(text, options, onProgress);
    if (result.status !== 'history') {
      return result;
    }
    const refusal = checkMonthSizes(result.history.workouts);
    return (
      refusal ?? { status: 'review', review: await buildImportReview(database, result.history) }
    );
  };
}

/** During onboarding, the file's unit becomes the preselected answer. */
export function saveImport(review: ImportReview): AppThunk<Promise<ImportReceipt>> {
  return async (dispatch, getState, { database, services }) => {
    const receipt = await database.transact(transaction =>
      saveImportRecords(transaction, review, services.createId),
    );
    if (!selectDeviceSettings(getState()).hasCompletedOnboarding) {
      dispatch(draftChanged({ answers: { units: review.unit }, updatedAt: receipt.importedAt }));
    }
    return receipt;
  };
}

export function undoImport(receipt: ImportReceipt): AppThunk {
  return runTransaction(transaction => deleteImportRecords(transaction, receipt));
}

/** Resolves the restored record count. A backup holds the setup answers, so it ends onboarding. */
export function restoreBackup({ records }: Backup): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { database }) => {
    const restoredCount = await database.transact(transaction =>
      restoreLogRecords(transaction, records),
    );
    dispatch(deviceSettingsChanged({ hasCompletedOnboarding: true }));
    await dispatch(flushSettings());
    return restoredCount;
  };
}
