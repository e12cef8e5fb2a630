import type { AuthenticationResult } from '../../services/photos/Biometrics';
import { selectLifecycle } from '../device/deviceStatusSlice';
import type { AppThunk } from '../types';
import {
  permissionPromptToggled,
  selectVault,
  unlockFailed,
  unlockStarted,
  vaultLocked,
  vaultUnlocked,
} from './vaultSlice';

/** A later return to the foreground means that the lifter left the app after authenticating. */
const FOREGROUND_TIMEOUT_MS = 3000;

/** A longer prompt may have been left unattended while locking was suspended. */
const PERMISSION_PROMPT_TIMEOUT_MS = 30_000;

/** Resolves with the wait in milliseconds. It reads the clock, because background timers stop. */
function waitForForeground(): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { services: { clock, lifecycle } }) => {
    const startedAt = clock.now();
    if (selectLifecycle(getState()) === 'background') {
      await new Promise<void>(resolve => {
        const unsubscribe = lifecycle.subscribe(state => {
          if (state === 'active') {
            unsubscribe();
            resolve();
          }
        });
      });
    }
    return clock.now() - startedAt;
  };
}

function authenticateLifter(): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.biometrics.authenticate('Unlock your progress photos');
    if (result !== 'success') {
      return result;
    }
    await services.privacyCover.setEnabled(true);
    // Android's passcode screen reports its result before the app is active again.
    return (await dispatch(waitForForeground())) > FOREGROUND_TIMEOUT_MS ? 'cancelled' : 'success';
  };
}

export function unlockVault(): AppThunk {
  return async (dispatch, getState, { photoVault }) => {
    if (selectVault(getState()).status !== 'locked') {
      return;
    }
    dispatch(unlockStarted());
    const result = await dispatch(authenticateLifter()).catch(() => 'failed' as const);
    if (selectVault(getState()).status !== 'authenticating') {
      // A lock during the prompt overrides its result. Locking again removes the privacy cover.
      dispatch(lockVault());
    } else if (result === 'success') {
      photoVault.unlock();
      dispatch(vaultUnlocked());
    } else {
      dispatch(unlockFailed(result));
    }
  };
}

export function lockVault(): AppThunk<void> {
  return (dispatch, _getState, { photoVault }) => {
    dispatch(vaultLocked());
    photoVault.lock();
  };
}

/** Resolves whether access was granted. */
export function requestCameraPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const openedAt = services.clock.now();
    dispatch(permissionPromptToggled(true));
    try {
      return await services.cameraPermission.request();
    } finally {
      await dispatch(waitForForeground());
      dispatch(permissionPromptToggled(false));
      if (services.clock.now() - openedAt > PERMISSION_PROMPT_TIMEOUT_MS) {
        dispatch(lockVault());
      }
    }
  };
}
