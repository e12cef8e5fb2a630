import { z } from 'zod';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from '../export/backup';
import { refuseFile, type ImportRefusal } from './importedHistory';

export type BackupResult = { status: 'backup'; backup: Backup } | ImportRefusal;

const versionSchema = backupSchema.pick({ version: true });

function refuseDamagedBackup(cause: string): ImportRefusal {
  return refuseFile(`This backup is damaged: ${cause}. Export it again, or choose another.`);
}

/** Validates every record of a backup, so that a damaged one is refused whole. */
export function parseBackup(text: string): BackupResult {
  if (!text.includes(BACKUP_FORMAT)) {
    return refuseFile('This JSON file isn’t an Ironsage backup.');
  }
  let data: unknown;
  try {
    data = JSON.parse(text);
  } catch {
    return refuseDamagedBackup('it is cut short or isn’t valid JSON');
  }
  if ((versionSchema.safeParse(data).data?.version ?? 0) > BACKUP_VERSION) {
    return refuseFile('This backup is from a newer version of Ironsage. Update, then try again.');
  }
  const result = backupSchema.safeParse(data);
  if (!result.success) {
    const path = z.core.toDotPath(result.error.issues[0]?.path ?? []);
    return refuseDamagedBackup(`${path} is missing or invalid`);
  }
  for (const [name, records] of Object.entries(result.data.records)) {
    if (new Set(records.map(record => record.id)).size < records.length) {
      return refuseDamagedBackup(`records.${name} repeats an id`);
    }
  }
  return { status: 'backup', backup: result.data };
}
