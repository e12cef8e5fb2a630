import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { timeOfDaySchema } from '../../domain/calendar/timeOfDay';

export const deviceSettingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  morningBrief: z.boolean(),
  morningTime: timeOfDaySchema,
  sound: z.boolean(),
  effortPrompt: z.boolean(),
  healthSync: z.boolean(),
  logSync: z.boolean(),
  photoSync: z.boolean(),
  showOnTV: z.boolean(),
});

/** The settings that stay on this device. */
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

const initialState: DeviceSettings = {
  hasCompletedOnboarding: false,
  morningBrief: false,
  morningTime: '07:30',
  sound: true,
  effortPrompt: true,
  healthSync: false,
  logSync: false,
  photoSync: false,
  showOnTV: false,
};

export const deviceSettingsSlice = createSlice({
  name: 'deviceSettings',
  initialState,
  reducers: {
    deviceSettingsChanged(state, action: PayloadAction<Partial<DeviceSettings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceSettingsChanged } = deviceSettingsSlice.actions;

export function selectDeviceSettings(state: { deviceSettings: DeviceSettings }): DeviceSettings {
  return state.deviceSettings;
}
