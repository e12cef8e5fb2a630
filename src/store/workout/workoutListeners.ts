import type { StartListening } from '../types';

export function registerWorkoutListeners(_startListening: StartListening): void {}
