import type { StartListening } from '../types';

export function registerCompanionListeners(_startListening: StartListening): void {}
