import type { MovementFamily } from '../movementFamily';

export const TRAP_FAMILIES: MovementFamily[] = [
  {
    pattern: 'shrug',
    primaryMuscles: ['traps'],
    secondaryMuscles: ['forearms'],
    variants: [
      {
        id: 'barbell-shrug',
        name: 'Barbell Shrug',
        equipment: 'barbell',
        cue: 'Lift your shoulders straight up and pause; do not roll them.',
      },
      {
        id: 'dumbbell-shrug',
        name: 'Dumbbell Shrug',
        equipment: 'dumbbell',
        cue: 'Keep your arms long and raise your shoulders toward your ears.',
      },
      {
        id: 'machine-shrug',
        name: 'Machine Shrug',
        equipment: 'machine',
        cue: 'Pause at the top and lower to a full stretch.',
      },
    ],
  },
];
