import { registerCompanionListeners } from './companions/companionListeners';
import { registerOnboardingListeners } from './onboarding/onboardingListeners';
import { registerPhotoListeners } from './photos/photoListeners';
import { registerPlannerListeners } from './planner/plannerListeners';
import { registerSyncListeners } from './sync/syncListeners';
import { registerWorkoutListeners } from './workout/workoutListeners';
import type { StartListening } from './types';

export function registerListeners(startListening: StartListening): void {
  registerCompanionListeners(startListening);
  registerOnboardingListeners(startListening);
  registerPhotoListeners(startListening);
  registerPlannerListeners(startListening);
  registerSyncListeners(startListening);
  registerWorkoutListeners(startListening);
}
