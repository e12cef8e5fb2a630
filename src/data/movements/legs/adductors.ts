import type { MovementFamily } from '../movementFamily';

export const ADDUCTOR_FAMILIES: MovementFamily[] = [
  {
    pattern: 'hipAdduction',
    primaryMuscles: ['adductors'],
    secondaryMuscles: [],
    variants: [
      {
        id: 'hip-adduction',
        name: 'Hip Adduction',
        equipment: 'machine',
        cue: 'Start from a comfortable stretch and squeeze the pads together.',
        aliases: ['Hip Adductor'],
      },
      {
        id: 'copenhagen-plank',
        name: 'Copenhagen Plank',
        equipment: 'bodyweight',
        loadType: 'timed',
        cue: 'Rest your top leg on a bench and hold your hips high.',
      },
    ],
  },
];
