import type { MovementFamily } from '../movementFamily';

export const SQUAT_FAMILIES: MovementFamily[] = [
  {
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'lowerBack'],
    variants: [
      {
        id: 'back-squat',
        name: 'Back Squat',
        equipment: 'barbell',
        cue: 'Brace, sit between your hips and keep the bar over mid-foot.',
        aliases: ['Squat', 'High-Bar Squat', 'Full Squat'],
      },
      {
        id: 'low-bar-squat',
        name: 'Low-Bar Squat',
        equipment: 'barbell',
        cue: 'Set the bar on your rear shoulders and drive up with your hips.',
      },
      {
        id: 'front-squat',
        name: 'Front Squat',
        equipment: 'barbell',
        cue: 'Keep your elbows high and your torso upright.',
      },
      {
        id: 'paused-squat',
        name: 'Paused Squat',
        equipment: 'barbell',
        cue: 'Stay tight for two seconds at the bottom.',
        aliases: ['Pause Squat'],
      },
      {
        id: 'box-squat',
        name: 'Box Squat',
        equipment: 'barbell',
        cue: 'Sit back to the box under control and stand without rocking.',
      },
    ],
  },
  {
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors'],
    variants: [
      {
        id: 'leg-press',
        name: 'Leg Press',
        equipment: 'machine',
        cue: 'Go as deep as you can with your lower back on the pad.',
        aliases: ['45-Degree Leg Press'],
      },
      {
        id: 'seated-leg-press',
        name: 'Seated Leg Press',
        equipment: 'machine',
        cue: 'Push through your whole foot and stop short of locking your knees.',
        aliases: ['Horizontal Leg Press'],
      },
      {
        id: 'hack-squat',
        name: 'Hack Squat',
        equipment: 'machine',
        cue: 'Keep your back on the pad and let your knees travel forward.',
      },
      {
        id: 'pendulum-squat',
        name: 'Pendulum Squat',
        equipment: 'machine',
        cue: 'Sink slowly to full depth with your heels down.',
      },
      {
        id: 'belt-squat',
        name: 'Belt Squat',
        equipment: 'machine',
        cue: 'Stay tall and use the handles only for balance.',
      },
      {
        id: 'smith-machine-squat',
        name: 'Smith Machine Squat',
        equipment: 'machine',
        cue: 'Set your feet slightly ahead of the bar and sit straight down.',
      },
      {
        id: 'goblet-squat',
        name: 'Goblet Squat',
        equipment: 'dumbbell',
        cue: 'Hold the weight at your chest and bring your elbows inside your knees.',
      },
      {
        id: 'dumbbell-squat',
        name: 'Dumbbell Squat',
        equipment: 'dumbbell',
        cue: 'Let the weights hang at your sides and keep your chest up.',
      },
      {
        id: 'kettlebell-goblet-squat',
        name: 'Kettlebell Goblet Squat',
        equipment: 'kettlebell',
        cue: 'Hold the bell by its horns and push your knees out.',
      },
      {
        id: 'band-squat',
        name: 'Band Squat',
        equipment: 'band',
        cue: 'Stand on the band, hold it at your shoulders and drive up.',
      },
      {
        id: 'bodyweight-squat',
        name: 'Bodyweight Squat',
        equipment: 'bodyweight',
        cue: 'Sit as low as you can with your heels on the floor.',
        aliases: ['Air Squat'],
      },
      {
        id: 'pistol-squat',
        name: 'Pistol Squat',
        equipment: 'bodyweight',
        cue: 'Reach forward for balance and keep your heel down.',
        aliases: ['Single-Leg Squat'],
      },
      {
        id: 'jump-squat',
        name: 'Jump Squat',
        equipment: 'bodyweight',
        cue: 'Jump tall and land quietly with your knees over your toes.',
      },
      {
        id: 'wall-sit',
        name: 'Wall Sit',
        equipment: 'bodyweight',
        loadType: 'timed',
        cue: 'Press your back to the wall with your thighs level.',
      },
    ],
  },
];
