import type { MovementFamily } from '../movementFamily';

export const LUNGE_FAMILIES: MovementFamily[] = [
  {
    pattern: 'lunge',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['hamstrings', 'adductors'],
    variants: [
      {
        id: 'bulgarian-split-squat',
        name: 'Bulgarian Split Squat',
        equipment: 'dumbbell',
        cue: 'Rest your rear foot on a bench and load the front leg.',
        aliases: ['Rear-Foot-Elevated Split Squat'],
      },
      {
        id: 'dumbbell-lunge',
        name: 'Dumbbell Lunge',
        equipment: 'dumbbell',
        cue: 'Step forward, lower softly and push back through your front foot.',
      },
      {
        id: 'walking-lunge',
        name: 'Walking Lunge',
        equipment: 'dumbbell',
        cue: 'Take long steps with your feet hip-width apart.',
      },
      {
        id: 'dumbbell-reverse-lunge',
        name: 'Dumbbell Reverse Lunge',
        equipment: 'dumbbell',
        cue: 'Step back and keep your weight over the front foot.',
      },
      {
        id: 'dumbbell-step-up',
        name: 'Dumbbell Step-Up',
        equipment: 'dumbbell',
        cue: 'Rise on the top leg without pushing off the floor.',
      },
      {
        id: 'barbell-lunge',
        name: 'Barbell Lunge',
        equipment: 'barbell',
        cue: 'Brace before each step and lower your back knee under control.',
      },
      {
        id: 'kettlebell-reverse-lunge',
        name: 'Kettlebell Reverse Lunge',
        equipment: 'kettlebell',
        cue: 'Hold the bell at your chest and step straight back.',
      },
      {
        id: 'single-leg-press',
        name: 'Single-Leg Press',
        equipment: 'machine',
        cue: 'Keep your hips square and your knee in line with your toes.',
      },
      {
        id: 'split-squat',
        name: 'Split Squat',
        equipment: 'bodyweight',
        cue: 'Keep your feet planted and drop your back knee straight down.',
      },
      {
        id: 'lunge',
        name: 'Lunge',
        equipment: 'bodyweight',
        cue: 'Step far enough that your front heel stays down.',
        aliases: ['Forward Lunge'],
      },
      {
        id: 'reverse-lunge',
        name: 'Reverse Lunge',
        equipment: 'bodyweight',
        cue: 'Step back, brush the floor with your knee and stand tall.',
      },
      {
        id: 'step-up',
        name: 'Step-Up',
        equipment: 'bodyweight',
        cue: 'Put your whole foot on the step and come down slowly.',
      },
    ],
  },
];
