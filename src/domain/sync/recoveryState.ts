import { union } from 'es-toolkit';
import { z } from 'zod';

/** Bounds the time in which a device can have joined and deleted a set without being known. */
const MAX_DEVICE_LIST_AGE_MS = 7 * 86_400_000;

/** What a device publishes when it joins, and again after a key reset destroys the tombstones. */
export const deviceRecordSchema = z.object({
  deviceIds: z.array(z.string()),
  deletedSetIds: z.array(z.string()),
  deletedGenerations: z.array(z.string()),
  isDeviceListRecent: z.boolean(),
  /** The value before the key reset. */
  showOnTV: z.boolean(),
});
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

/** This device's record, merged with each record that it has pulled. */
export const recoveryStateSchema = deviceRecordSchema.extend({
  deviceId: z.string().nullable(),
  /** The devices whose record was pulled since the tombstones were last lost. */
  registeredDeviceIds: z.array(z.string()),
  /** Set when the tombstones are lost, and cleared when the lifter chooses to upload regardless. */
  requiresAllDevices: z.boolean(),
});
export type RecoveryState = z.infer<typeof recoveryStateSchema>;

export const INITIAL_RECOVERY_STATE: RecoveryState = {
  deviceIds: [],
  deletedSetIds: [],
  deletedGenerations: [],
  isDeviceListRecent: false,
  showOnTV: false,
  deviceId: null,
  registeredDeviceIds: [],
  requiresAllDevices: false,
};

export function startRecovery(
  state: RecoveryState,
  { lastSyncedAt, showOnTV }: { lastSyncedAt: number | null; showOnTV: boolean },
  now: number,
): RecoveryState {
  return {
    ...state,
    registeredDeviceIds: [],
    requiresAllDevices: true,
    isDeviceListRecent: lastSyncedAt !== null && now - lastSyncedAt <= MAX_DEVICE_LIST_AGE_MS,
    showOnTV,
  };
}

export function mergeDeviceRecord(
  state: RecoveryState,
  deviceId: string,
  record: DeviceRecord,
): RecoveryState {
  return {
    ...state,
    registeredDeviceIds: union(state.registeredDeviceIds, [deviceId]),
    deviceIds: union(state.deviceIds, [deviceId, ...record.deviceIds]),
    deletedSetIds: union(state.deletedSetIds, record.deletedSetIds),
    deletedGenerations: union(state.deletedGenerations, record.deletedGenerations),
    isDeviceListRecent: state.isDeviceListRecent || record.isDeviceListRecent,
    showOnTV: state.showOnTV && record.showOnTV,
  };
}

/** True while a device that has not published its record may hold the only copy of a deletion. */
export function canHaveMissedDeletions(state: RecoveryState): boolean {
  const hasEveryRecord = union(state.deviceIds, [state.deviceId]).every(
    deviceId => deviceId !== null && state.registeredDeviceIds.includes(deviceId),
  );
  return state.requiresAllDevices && !(state.isDeviceListRecent && hasEveryRecord);
}
