import type { StartListening } from '../types';

export function registerPhotoListeners(_startListening: StartListening): void {}
