import type { SyncContext } from './SyncContext';
import { syncAccountDocument } from './syncDocuments';

export class AccountChangedError extends Error {
  constructor() {
    super(`The iCloud account differs from the one in storage key "${syncAccountDocument.key}"`);
    this.name = 'AccountChangedError';
  }
}

/** Binds sync to the first account it sees, and rejects while another one is signed in. */
export async function verifyAccount({ database, services }: SyncContext): Promise<void> {
  const boundAccountId = await database.read(syncAccountDocument);
  const accountId = await services.cloudStore.getAccountId();
  if (boundAccountId === null) {
    await database.transact(transaction => transaction.write(syncAccountDocument, accountId));
  } else if (boundAccountId !== accountId) {
    throw new AccountChangedError();
  }
}
