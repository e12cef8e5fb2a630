import type { StartListening } from '../types';

export function registerOnboardingListeners(_startListening: StartListening): void {}
