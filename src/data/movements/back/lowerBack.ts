import type { MovementFamily } from '../movementFamily';

export const LOWER_BACK_FAMILIES: MovementFamily[] = [
  {
    pattern: 'backExtension',
    primaryMuscles: ['lowerBack'],
    secondaryMuscles: ['glutes', 'hamstrings'],
    variants: [
      {
        id: 'back-extension',
        name: 'Back Extension',
        equipment: 'machine',
        loadType: 'bodyweight',
        cue: 'Rise until your body is straight, and no further.',
        aliases: ['Hyperextension', 'Back Extension Hyperextension'],
      },
      {
        id: 'machine-back-extension',
        name: 'Machine Back Extension',
        equipment: 'machine',
        cue: 'Push back smoothly with your hips fixed in the seat.',
        aliases: ['Seated Back Extension'],
      },
      {
        id: 'superman',
        name: 'Superman',
        equipment: 'bodyweight',
        cue: 'Lift your arms and legs a little and keep looking at the floor.',
      },
      {
        id: 'bird-dog',
        name: 'Bird Dog',
        equipment: 'bodyweight',
        cue: 'Reach with the opposite arm and leg while your hips stay level.',
      },
    ],
  },
];
