import type { MovementFamily } from '../movementFamily';

export const CALF_FAMILIES: MovementFamily[] = [
  {
    pattern: 'calfRaise',
    primaryMuscles: ['calves'],
    secondaryMuscles: [],
    variants: [
      {
        id: 'standing-calf-raise',
        name: 'Standing Calf Raise',
        equipment: 'machine',
        cue: 'Pause in the stretch, then rise as high as you can.',
        aliases: ['Machine Calf Raise'],
      },
      {
        id: 'seated-calf-raise',
        name: 'Seated Calf Raise',
        equipment: 'machine',
        cue: 'Lower your heels fully and do not bounce.',
      },
      {
        id: 'leg-press-calf-raise',
        name: 'Leg Press Calf Raise',
        equipment: 'machine',
        cue: 'Keep your knees still and push through your big toes.',
        aliases: ['Calf Press', 'Calf Press on Leg Press'],
      },
      {
        id: 'donkey-calf-raise',
        name: 'Donkey Calf Raise',
        equipment: 'machine',
        cue: 'Stay hinged at the hips and sink into a deep stretch.',
      },
      {
        id: 'barbell-calf-raise',
        name: 'Barbell Calf Raise',
        equipment: 'barbell',
        cue: 'Rise slowly and balance over the balls of your feet.',
        aliases: ['Standing Barbell Calf Raise'],
      },
      {
        id: 'dumbbell-calf-raise',
        name: 'Dumbbell Calf Raise',
        equipment: 'dumbbell',
        cue: 'Stand on a step and let your heels drop below it.',
        aliases: ['Standing Dumbbell Calf Raise'],
      },
      {
        id: 'single-leg-calf-raise',
        name: 'Single-Leg Calf Raise',
        equipment: 'bodyweight',
        cue: 'Touch a wall for balance and use the full range.',
        aliases: ['Standing Single-Leg Calf Raise'],
      },
    ],
  },
];
