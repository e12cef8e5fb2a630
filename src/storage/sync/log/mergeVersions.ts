import { isNewerVersion } from '../../../domain/sync/isNewerVersion';
import type { Transaction } from '../../database/transaction';
import { findVersions, putVersions } from '../../records/recordVersions';
import { LOG_COLLECTIONS, type LogVersion } from './logRecords';

/** Stores each of `remoteVersions` that is newer than the local version. */
export async function mergeVersions(
  transaction: Transaction,
  remoteVersions: LogVersion[],
): Promise<void> {
  for (const collection of LOG_COLLECTIONS) {
    const versions = remoteVersions.filter(version => version.collection === collection);
    if (versions.length > 0) {
      const localVersions = await findVersions(transaction, collection, versions);
      const newerVersions = versions.filter(version =>
        isNewerVersion(version, localVersions.get(version.id)),
      );
      await putVersions(transaction, collection, newerVersions);
    }
  }
}
