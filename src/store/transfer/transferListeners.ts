import type { StartListening } from '../types';

export function registerTransferListeners(_startListening: StartListening): void {}
