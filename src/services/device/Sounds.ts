export const SOUND_CUES = ['tick', 'cancel', 'turn', 'done'] as const;
export type SoundCue = (typeof SOUND_CUES)[number];

export interface Sounds {
  /** Plays at the media volume, also in silent mode. */
  play(cue: SoundCue): void;
  /** Plays like a notification: over the lifter's music, and not in silent mode. */
  playAlert(): void;
}

export function getCueFileName(cue: SoundCue): string {
  return `cue_${cue}.wav`;
}
