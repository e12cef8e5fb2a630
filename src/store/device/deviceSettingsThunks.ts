import { flushSettings } from '../persistence/storageThunks';
import type { AppThunk } from '../types';
import { deviceSettingsChanged, type DeviceSettings } from './deviceSettingsSlice';

export function saveDeviceSettings(changes: Partial<DeviceSettings>): AppThunk {
  return dispatch => {
    dispatch(deviceSettingsChanged(changes));
    return dispatch(flushSettings());
  };
}
