import type { ReadFailureKind } from '../../storage/database/storageErrors';

export const READ_FAILURE_TEXTS: Record<ReadFailureKind, { title: string; message: string }> = {
  unavailable: {
    title: 'Your log didn’t open',
    message: 'The phone’s storage didn’t answer. Nothing was changed, so it is safe to try again.',
  },
  damaged: {
    title: 'Part of your log is damaged',
    message:
      'Nothing was overwritten. Set that part aside to carry on with the rest; it stays in the raw export.',
  },
  newer: {
    title: 'Update Ironsage',
    message: 'A newer version saved this log. Nothing was changed. Update the app to open it.',
  },
};
