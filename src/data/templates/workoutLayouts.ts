import type { ExerciseGroup } from '../../domain/program/dayGroups';
import type { MovementSlot } from './movementSlots';

export type WorkoutType = 'fullBody' | 'upper' | 'lower' | 'push' | 'pull' | 'core';

export interface WorkoutLayout {
  main: ExerciseGroup<MovementSlot>[];
  /** Left out of short sessions. `main` is balanced without them. */
  accessories: ExerciseGroup<MovementSlot>[];
}

/** The variants of each workout type, in the order in which a week uses them. */
export const WORKOUT_LAYOUTS: Record<WorkoutType, [WorkoutLayout, ...WorkoutLayout[]]> = {
  fullBody: [
    {
      main: [['squat'], ['chestPress'], ['row'], ['hinge']],
      accessories: [['lateralRaise'], ['plank']],
    },
    {
      main: [['deadlift'], ['overheadPress'], ['pulldown'], ['lunge']],
      accessories: [['chestFly'], ['crunch']],
    },
    {
      main: [['squat'], ['inclinePress'], ['supportedRow'], ['legCurl']],
      accessories: [['curl', 'pushdown']],
    },
  ],
  upper: [
    {
      main: [['chestPress'], ['row'], ['overheadPress', 'pulldown']],
      accessories: [['curl', 'pushdown']],
    },
    {
      main: [['inclinePress'], ['pullUp'], ['supportedRow'], ['tricepsExtension']],
      accessories: [['lateralRaise'], ['hammerCurl']],
    },
  ],
  lower: [
    { main: [['squat'], ['hinge'], ['lunge'], ['calfRaise'], ['plank']], accessories: [] },
    {
      main: [['deadlift'], ['legPress'], ['hipThrust'], ['legCurl']],
      accessories: [['calfRaise'], ['crunch']],
    },
  ],
  push: [
    {
      main: [['chestPress'], ['overheadPress'], ['chestFly'], ['pushdown']],
      accessories: [['lateralRaise']],
    },
    {
      main: [['overheadPress'], ['inclinePress'], ['chestFly'], ['tricepsExtension']],
      accessories: [['lateralRaise']],
    },
  ],
  pull: [
    { main: [['row'], ['pulldown'], ['rearDelt'], ['curl']], accessories: [['legRaise']] },
    {
      main: [['pullUp'], ['supportedRow'], ['rearDelt'], ['hammerCurl']],
      accessories: [['legRaise']],
    },
  ],
  core: [{ main: [['legRaise'], ['sidePlank'], ['birdDog']], accessories: [] }],
};
