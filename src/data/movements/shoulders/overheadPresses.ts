import type { MovementFamily } from '../movementFamily';

export const OVERHEAD_PRESS_FAMILIES: MovementFamily[] = [
  {
    pattern: 'verticalPush',
    primaryMuscles: ['shoulders'],
    secondaryMuscles: ['triceps', 'traps'],
    variants: [
      {
        id: 'overhead-press',
        name: 'Overhead Press',
        equipment: 'barbell',
        cue: 'Squeeze your glutes and press the bar in a straight line past your face.',
        aliases: [
          'Military Press',
          'Strict Press',
          'Strict Military Press',
          'Standing Military Press',
          'Standing Overhead Press',
          'Barbell Shoulder Press',
          'Standing Barbell Shoulder Press',
        ],
      },
      {
        id: 'seated-overhead-press',
        name: 'Seated Overhead Press',
        equipment: 'barbell',
        cue: 'Keep your ribs down and lower the bar to your collarbones.',
        aliases: ['Seated Barbell Shoulder Press', 'Seated Military Press'],
      },
      {
        id: 'push-press',
        name: 'Push Press',
        equipment: 'barbell',
        cue: 'Dip straight down and let your legs start the bar.',
      },
      {
        id: 'dumbbell-shoulder-press',
        name: 'Dumbbell Shoulder Press',
        equipment: 'dumbbell',
        cue: 'Start at ear height with your elbows slightly in front of you.',
        aliases: ['Dumbbell Overhead Press'],
      },
      {
        id: 'seated-dumbbell-press',
        name: 'Seated Dumbbell Press',
        equipment: 'dumbbell',
        cue: 'Keep your back on the pad and finish over your shoulders.',
        aliases: ['Seated Dumbbell Shoulder Press', 'Seated Dumbbell Overhead Press'],
      },
      {
        id: 'arnold-press',
        name: 'Arnold Press',
        equipment: 'dumbbell',
        cue: 'Start with your palms toward you and turn them out as you press.',
      },
      {
        id: 'machine-shoulder-press',
        name: 'Machine Shoulder Press',
        equipment: 'machine',
        cue: 'Set the seat so that the handles start at shoulder height.',
        aliases: ['Seated Machine Shoulder Press', 'Machine Overhead Press'],
      },
      {
        id: 'smith-machine-overhead-press',
        name: 'Smith Machine Overhead Press',
        equipment: 'machine',
        cue: 'Sit so that the bar passes just in front of your face.',
        aliases: ['Smith Machine Shoulder Press'],
      },
      {
        id: 'landmine-press',
        name: 'Landmine Press',
        equipment: 'specialtyBar',
        cue: 'Press up and forward, and reach at the top.',
      },
      {
        id: 'kettlebell-press',
        name: 'Kettlebell Press',
        equipment: 'kettlebell',
        cue: 'Start with the bell at your chest and keep your forearm vertical.',
        aliases: ['Kettlebell Overhead Press', 'Kettlebell Shoulder Press'],
      },
      {
        id: 'band-overhead-press',
        name: 'Band Overhead Press',
        equipment: 'band',
        cue: 'Stand on the band and press without leaning back.',
        aliases: ['Band Shoulder Press'],
      },
      {
        id: 'pike-push-up',
        name: 'Pike Push-Up',
        equipment: 'bodyweight',
        cue: 'Keep your hips high and lower your head ahead of your hands.',
      },
      {
        id: 'handstand-push-up',
        name: 'Handstand Push-Up',
        equipment: 'bodyweight',
        cue: 'Rest your heels on a wall and lower under control.',
        aliases: ['HSPU'],
      },
    ],
  },
  {
    pattern: 'olympic',
    primaryMuscles: ['shoulders'],
    secondaryMuscles: ['triceps', 'quads', 'glutes'],
    variants: [
      {
        id: 'split-jerk',
        name: 'Split Jerk',
        equipment: 'barbell',
        cue: 'Drive the bar up and land in the split as your arms lock.',
      },
    ],
  },
];
