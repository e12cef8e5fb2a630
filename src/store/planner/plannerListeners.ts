import type { StartListening } from '../types';

export function registerPlannerListeners(_startListening: StartListening): void {}
