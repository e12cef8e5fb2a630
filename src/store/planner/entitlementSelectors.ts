import { FREE_WORKOUT_LIMIT } from '../../domain/entitlement/freeWorkouts';
import { selectFreeWorkoutsUsed } from '../log/logSelectors';
import type { RootState } from '../types';
import { selectHasSeenProIntro, selectIsPro } from './entitlementSlice';

/** Whether the hosted planner needs a subscription that the lifter does not have. */
export function selectIsProRequired(state: RootState): boolean {
  return selectFreeWorkoutsUsed(state) >= FREE_WORKOUT_LIMIT && !selectIsPro(state);
}

export function selectIsProIntroDue(state: RootState): boolean {
  return selectIsProRequired(state) && !selectHasSeenProIntro(state);
}
