import type { MovementFamily } from '../movementFamily';

export const QUAD_FAMILIES: MovementFamily[] = [
  {
    pattern: 'kneeExtension',
    primaryMuscles: ['quads'],
    secondaryMuscles: [],
    variants: [
      {
        id: 'leg-extension',
        name: 'Leg Extension',
        equipment: 'machine',
        cue: 'Line your knees up with the pivot and pause at the top.',
        aliases: ['Seated Leg Extension', 'Knee Extension'],
      },
      {
        id: 'single-leg-extension',
        name: 'Single-Leg Extension',
        equipment: 'machine',
        cue: 'Hold your hips down and straighten the knee fully.',
      },
      {
        id: 'sissy-squat',
        name: 'Sissy Squat',
        equipment: 'bodyweight',
        cue: 'Hold a support and lean back as your knees move forward.',
      },
    ],
  },
];
