import { registerMorningBriefListener } from '../schedule/morningBriefListener';
import type { StartListening } from '../types';

export function registerOnboardingListeners(startListening: StartListening): void {
  registerMorningBriefListener(startListening);
}
