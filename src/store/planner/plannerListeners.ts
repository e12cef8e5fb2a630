import { isAnyOf } from '@reduxjs/toolkit';
import { isVerificationDue } from '../../domain/entitlement/entitlement';
import {
  connectivityChanged,
  lifecycleChanged,
  selectIsOnline,
  selectLifecycle,
} from '../device/deviceStatusSlice';
import { appLaunched, selectIsLaunched } from '../persistence/storageSlice';
import type { StartListening } from '../types';
import { refreshEntitlement } from './billingThunks';
import { selectEntitlement, selectIsVerificationUnreachable } from './entitlementSlice';

export function registerPlannerListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: async (_action, { dispatch, extra }) => {
      extra.services.billing.onPurchasesChanged(() => dispatch(refreshEntitlement()));
      await dispatch(refreshEntitlement());
    },
  });

  startListening({
    matcher: isAnyOf(lifecycleChanged, connectivityChanged),
    effect: async (_action, { dispatch, getState, extra }) => {
      const state = getState();
      const canVerify =
        selectIsLaunched(state) && selectIsOnline(state) && selectLifecycle(state) === 'active';
      const isDue =
        selectIsVerificationUnreachable(state) ||
        isVerificationDue(selectEntitlement(state), extra.services.clock.now());
      if (canVerify && isDue) {
        await dispatch(refreshEntitlement());
      }
    },
  });
}
