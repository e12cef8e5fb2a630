import type { MovementFamily } from '../movementFamily';

export const GLUTE_FAMILIES: MovementFamily[] = [
  {
    pattern: 'hipThrust',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings'],
    variants: [
      {
        id: 'hip-thrust',
        name: 'Hip Thrust',
        equipment: 'barbell',
        cue: 'Tuck your chin and finish with your shins vertical.',
      },
      {
        id: 'barbell-glute-bridge',
        name: 'Barbell Glute Bridge',
        equipment: 'barbell',
        cue: 'Drive through your heels with your ribs down.',
      },
      {
        id: 'dumbbell-hip-thrust',
        name: 'Dumbbell Hip Thrust',
        equipment: 'dumbbell',
        cue: 'Hold the weight on your hips and pause at the top.',
      },
      {
        id: 'machine-hip-thrust',
        name: 'Machine Hip Thrust',
        equipment: 'machine',
        cue: 'Set the pad on your hip crease and lock out with your glutes.',
      },
      {
        id: 'glute-bridge',
        name: 'Glute Bridge',
        equipment: 'bodyweight',
        cue: 'Lift your hips without arching your lower back.',
      },
      {
        id: 'single-leg-glute-bridge',
        name: 'Single-Leg Glute Bridge',
        equipment: 'bodyweight',
        cue: 'Push through one heel and keep your hips level.',
      },
    ],
  },
  {
    pattern: 'hipExtension',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings'],
    variants: [
      {
        id: 'cable-glute-kickback',
        name: 'Cable Glute Kickback',
        equipment: 'cable',
        cue: 'Move only at the hip and keep your back still.',
      },
      {
        id: 'machine-glute-kickback',
        name: 'Machine Glute Kickback',
        equipment: 'machine',
        cue: 'Press back through your heel and pause.',
      },
    ],
  },
  {
    pattern: 'hipAbduction',
    primaryMuscles: ['glutes'],
    secondaryMuscles: [],
    variants: [
      {
        id: 'hip-abduction',
        name: 'Hip Abduction',
        equipment: 'machine',
        cue: 'Push your knees apart and resist on the way in.',
        aliases: ['Hip Abductor'],
      },
      {
        id: 'lateral-band-walk',
        name: 'Lateral Band Walk',
        equipment: 'band',
        cue: 'Stay low and keep the band taut between steps.',
      },
    ],
  },
];
