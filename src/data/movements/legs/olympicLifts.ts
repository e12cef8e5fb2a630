import type { MovementFamily } from '../movementFamily';

export const OLYMPIC_LIFT_FAMILIES: MovementFamily[] = [
  {
    pattern: 'olympic',
    primaryMuscles: ['glutes', 'quads', 'hamstrings'],
    secondaryMuscles: ['traps', 'shoulders', 'lowerBack'],
    variants: [
      {
        id: 'power-clean',
        name: 'Power Clean',
        equipment: 'barbell',
        cue: 'Extend fully, then catch the bar high with fast elbows.',
      },
      {
        id: 'clean',
        name: 'Clean',
        equipment: 'barbell',
        cue: 'Keep the bar close and meet it in a front squat.',
        aliases: ['Squat Clean'],
      },
      {
        id: 'hang-clean',
        name: 'Hang Clean',
        equipment: 'barbell',
        cue: 'Hinge to your knees, jump and pull yourself under.',
      },
      {
        id: 'clean-and-jerk',
        name: 'Clean and Jerk',
        equipment: 'barbell',
        cue: 'Stand up from the clean and reset your breath before the jerk.',
      },
      {
        id: 'clean-pull',
        name: 'Clean Pull',
        equipment: 'barbell',
        cue: 'Finish tall with straight arms.',
      },
      {
        id: 'snatch',
        name: 'Snatch',
        equipment: 'barbell',
        cue: 'Keep the bar close and punch up as you drop under it.',
      },
      {
        id: 'power-snatch',
        name: 'Power Snatch',
        equipment: 'barbell',
        cue: 'Catch with locked arms and your thighs above parallel.',
      },
      {
        id: 'hang-snatch',
        name: 'Hang Snatch',
        equipment: 'barbell',
        cue: 'Stay over the bar until it reaches your hips.',
      },
      {
        id: 'snatch-pull',
        name: 'Snatch Pull',
        equipment: 'barbell',
        cue: 'Hold your back angle off the floor, then extend hard.',
      },
    ],
  },
];
