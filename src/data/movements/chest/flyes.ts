import type { MovementFamily } from '../movementFamily';

export const CHEST_FLY_FAMILIES: MovementFamily[] = [
  {
    pattern: 'chestFly',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['shoulders'],
    variants: [
      {
        id: 'dumbbell-fly',
        name: 'Dumbbell Fly',
        equipment: 'dumbbell',
        cue: 'Open wide with soft elbows and stop at a comfortable stretch.',
        aliases: ['Dumbbell Chest Fly'],
      },
      {
        id: 'incline-dumbbell-fly',
        name: 'Incline Dumbbell Fly',
        equipment: 'dumbbell',
        cue: 'Keep the bend in your elbows fixed through the whole arc.',
        aliases: ['Incline Dumbbell Chest Fly'],
      },
      {
        id: 'cable-fly',
        name: 'Cable Fly',
        equipment: 'cable',
        cue: 'Bring your upper arms together in front of your chest.',
        aliases: ['Cable Crossover', 'Cable Chest Fly', 'Cable Fly Crossover'],
      },
      {
        id: 'low-to-high-cable-fly',
        name: 'Low-to-High Cable Fly',
        equipment: 'cable',
        cue: 'Sweep from your hips up to chin height.',
        aliases: ['Low Cable Fly', 'Low Cable Crossover', 'Low Cable Fly Crossover'],
      },
      {
        id: 'high-to-low-cable-fly',
        name: 'High-to-Low Cable Fly',
        equipment: 'cable',
        cue: 'Sweep down and in until your hands meet at your waist.',
        aliases: ['High Cable Fly', 'High Cable Crossover'],
      },
      {
        id: 'pec-deck',
        name: 'Pec Deck',
        equipment: 'machine',
        cue: 'Keep your shoulders back and pause when the handles meet.',
        aliases: [
          'Machine Fly',
          'Machine Chest Fly',
          'Seated Machine Fly',
          'Butterfly',
          'Butterfly Pec Deck',
        ],
      },
      {
        id: 'band-chest-fly',
        name: 'Band Chest Fly',
        equipment: 'band',
        cue: 'Step out until the band is taut, then close your arms in an arc.',
        aliases: ['Band Fly'],
      },
    ],
  },
];
