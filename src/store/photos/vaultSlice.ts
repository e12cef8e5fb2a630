import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { AuthenticationResult } from '../../services/photos/Biometrics';

export const persistedVaultSchema = z.object({ hasSeenLocalOnlyNotice: z.boolean() });

type UnlockFailure = Exclude<AuthenticationResult, 'success'>;

export interface VaultState extends z.infer<typeof persistedVaultSchema> {
  status: 'locked' | 'authenticating' | 'unlocked';
  unlockFailure: UnlockFailure | null;
  /** Android reports its permission dialog as the app entering the background. */
  isPermissionPromptOpen: boolean;
}

const initialState: VaultState = {
  status: 'locked',
  unlockFailure: null,
  isPermissionPromptOpen: false,
  hasSeenLocalOnlyNotice: false,
};

export const vaultSlice = createSlice({
  name: 'vault',
  initialState,
  reducers: {
    unlockStarted(state) {
      state.status = 'authenticating';
    },
    unlockFailed(state, action: PayloadAction<UnlockFailure>) {
      state.status = 'locked';
      state.unlockFailure = action.payload;
    },
    vaultUnlocked(state) {
      state.status = 'unlocked';
      state.unlockFailure = null;
    },
    vaultLocked(state) {
      state.status = 'locked';
      state.unlockFailure = null;
      state.isPermissionPromptOpen = false;
    },
    permissionPromptToggled(state, action: PayloadAction<boolean>) {
      state.isPermissionPromptOpen = action.payload;
    },
    localOnlyNoticeDismissed(state) {
      state.hasSeenLocalOnlyNotice = true;
    },
  },
  selectors: { selectIsVaultUnlocked: state => state.status === 'unlocked' },
});

export const {
  unlockStarted,
  unlockFailed,
  vaultUnlocked,
  vaultLocked,
  permissionPromptToggled,
  localOnlyNoticeDismissed,
} = vaultSlice.actions;
export const { selectIsVaultUnlocked } = vaultSlice.selectors;

export function selectVault(state: { vault: VaultState }): VaultState {
  return state.vault;
}
