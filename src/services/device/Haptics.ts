export type HapticPattern = 'light' | 'medium' | 'success';

export interface Haptics {
  play(pattern: HapticPattern): void;
}
