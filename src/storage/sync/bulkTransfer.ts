import type { SyncContext } from './SyncContext';

/** A transaction over more records delays the transaction of a logged set noticeably. */
const MAX_SMALL_TRANSFER_RECORD_COUNT = 20;

export class TransferDeferredError extends Error {
  constructor() {
    super('context.shouldDeferBulkTransfer returned true');
    this.name = 'TransferDeferredError';
  }
}

export function assertBulkTransferAllowed(context: SyncContext): void {
  if (context.shouldDeferBulkTransfer?.()) {
    throw new TransferDeferredError();
  }
}

export function assertRecordTransferAllowed(context: SyncContext, recordCount: number): void {
  if (recordCount > MAX_SMALL_TRANSFER_RECORD_COUNT) {
    assertBulkTransferAllowed(context);
  }
}
