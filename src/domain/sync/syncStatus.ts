import { z } from 'zod';
import { formatDate } from '../calendar/formatDate';
import { toLocalDate, type LocalDate } from '../calendar/localDate';
import { toTimeOfDay } from '../calendar/timeOfDay';
import { timestampSchema } from '../record/storedRecord';

/** The log and the photos sync, and fail, independently. */
export type SyncChannel = 'log' | 'photos';

export type SyncFailure =
  'offline' | 'signedOut' | 'accountChanged' | 'quotaExceeded' | 'busy' | 'deferred' | 'failed';

export const channelStateSchema = z.object({
  lastSyncedAt: timestampSchema.nullable(),
  /** When data last left this device. */
  lastSentAt: timestampSchema.nullable(),
  /** Set when sync turned itself off because its zone was deleted elsewhere. */
  wasZoneDeleted: z.boolean(),
  /** This app's format version when it last skipped a record of a newer format. */
  outdatedFormatVersion: z.int().nullable(),
});
export type ChannelState = z.infer<typeof channelStateSchema>;

export const INITIAL_CHANNEL_STATE: ChannelState = {
  lastSyncedAt: null,
  lastSentAt: null,
  wasZoneDeleted: false,
  outdatedFormatVersion: null,
};

export interface StoredChannelStatus extends ChannelState {
  isEnabled: boolean;
  hasPendingChanges: boolean;
}

export interface ChannelStatus extends StoredChannelStatus {
  isSyncing: boolean;
  failure: SyncFailure | null;
}

export const FAILURE_LABELS: Record<SyncFailure, string> = {
  offline: 'Offline',
  signedOut: 'Signed out of iCloud',
  accountChanged: 'iCloud account changed',
  quotaExceeded: 'iCloud is full',
  busy: 'Waiting for iCloud',
  deferred: 'Paused for your workout',
  failed: 'Couldn’t sync',
};

/** Formats `timestamp` as `at 18:52` on `today`, and otherwise as `on 9 Jan 2027`. */
export function formatEventTime(timestamp: number, today: LocalDate): string {
  const date = toLocalDate(timestamp);
  return date === today ? `at ${toTimeOfDay(timestamp)}` : `on ${formatDate(date, 'withYear')}`;
}

export function describeSyncStatus(status: ChannelStatus, today: LocalDate): string {
  if (!status.isEnabled) {
    return status.wasZoneDeleted
      ? 'Turned off: the iCloud copy was deleted'
      : 'Off · not backing up';
  }
  if (status.failure) {
    return FAILURE_LABELS[status.failure] + (status.hasPendingChanges ? ' · changes waiting' : '');
  }
  if (status.isSyncing) {
    return 'Syncing…';
  }
  if (status.outdatedFormatVersion !== null) {
    return 'Update Ironsage to sync everything';
  }
  if (status.hasPendingChanges || status.lastSyncedAt === null) {
    return 'Waiting to sync';
  }
  return `Synced ${formatEventTime(status.lastSyncedAt, today)}`;
}
