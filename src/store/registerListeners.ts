import { registerCompanionListeners } from './companions/companionListeners';
import { registerFoodListeners } from './food/foodListeners';
import { registerOnboardingListeners } from './onboarding/onboardingListeners';
import { registerPhotoListeners } from './photos/photoListeners';
import { registerPlannerListeners } from './planner/plannerListeners';
import { registerSyncListeners } from './sync/syncListeners';
import { registerTransferListeners } from './transfer/transferListeners';
import { registerWorkoutListeners } from './workout/workoutListeners';
import type { StartListening } from './types';

export function registerListeners(startListening: StartListening): void {
  registerCompanionListeners(startListening);
  registerFoodListeners(startListening);
  registerOnboardingListeners(startListening);
  registerPhotoListeners(startListening);
  registerPlannerListeners(startListening);
  registerSyncListeners(startListening);
  registerTransferListeners(startListening);
  registerWorkoutListeners(startListening);
}
