import type { StartListening } from '../types';

export function registerFoodListeners(_startListening: StartListening): void {}
