import { isAnyOf } from '@reduxjs/toolkit';
import { lifecycleChanged, selectLifecycle } from '../device/deviceStatusSlice';
import { appLaunched } from '../persistence/storageSlice';
import type { StartListening } from '../types';
import { selectVault, unlockFailed, vaultLocked } from './vaultSlice';
import { lockVault } from './vaultThunks';

export function registerPhotoListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { extra }) => extra.photoVault.runCleanup(),
  });

  // The Face ID prompt makes the app inactive, so only the background locks the vault.
  startListening({
    actionCreator: lifecycleChanged,
    effect: ({ payload: lifecycle }, { dispatch, getState }) => {
      const { status, isPermissionPromptOpen } = selectVault(getState());
      if (lifecycle === 'background' && status === 'unlocked' && !isPermissionPromptOpen) {
        dispatch(lockVault());
      }
    },
  });

  // The cover outlasts a lock in the background, because the system's snapshot may come later.
  startListening({
    matcher: isAnyOf(lifecycleChanged, vaultLocked, unlockFailed),
    effect: async (_action, { extra, getState }) => {
      if (selectVault(getState()).status === 'locked' && selectLifecycle(getState()) === 'active') {
        await extra.services.privacyCover.setEnabled(false);
      }
    },
  });
}
