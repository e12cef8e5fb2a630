import type { ChannelStatus, SyncChannel } from '../../domain/sync/syncStatus';
import { useAppSelector } from '../../hooks/storeHooks';
import type { StoredSyncState } from '../../storage/sync/syncState';
import { selectIsOnline } from '../../store/device/deviceStatusSlice';
import { useGetSyncStateQuery } from '../../store/sync/syncApi';
import { selectSync } from '../../store/sync/syncSlice';

/** Returns undefined until the stored state has loaded. */
export function useSyncStatus<Channel extends SyncChannel>(
  channel: Channel,
): (Pick<ChannelStatus, 'isSyncing' | 'failure'> & StoredSyncState[Channel]) | undefined {
  const stored = useGetSyncStateQuery().data?.[channel];
  const isOnline = useAppSelector(selectIsOnline);
  const { isSyncing, failures } = useAppSelector(selectSync);
  if (!stored) {
    return undefined;
  }
  const lastFailure = isSyncing ? null : (failures[channel] ?? null);
  const failure = isOnline ? lastFailure : 'offline';
  return {
    ...stored,
    isSyncing,
    failure: stored.isEnabled || stored.hasPendingChanges ? failure : null,
  };
}
