import { toLocalDate } from '../../domain/calendar/localDate';
import { serializeBackup } from '../../domain/export/backup';
import { serializeSetsCsv } from '../../domain/export/setsCsv';
import { collections } from '../../storage/records/collections';
import { readAllRecords } from '../../storage/records/readRecords';
import { readLogRecords } from '../../storage/transfer/backupRepository';
import { selectMovementLibrary } from '../log/logSelectors';
import type { AppThunk } from '../types';

// Both exports read inside a transaction, so that no write lands between two of their reads.

export function shareBackup(): AppThunk {
  return async (_dispatch, _getState, { database, services }) => {
    const records = await database.transact(readLogRecords);
    const now = services.clock.now();
    await services.fileSharing.shareTextFile({
      name: `ironsage-backup-${toLocalDate(now)}.json`,
      mimeType: 'application/json',
      content: serializeBackup(records, now),
    });
  };
}

export function shareSetsCsv(): AppThunk {
  return async (_dispatch, getState, { database, services }) => {
    const sessions = await database.transact(transaction =>
      readAllRecords(transaction, collections.sessions),
    );
    await services.fileSharing.shareTextFile({
      name: `ironsage-sets-${toLocalDate(services.clock.now())}.csv`,
      mimeType: 'text/csv',
      content: serializeSetsCsv(sessions, selectMovementLibrary(getState())),
    });
  };
}
