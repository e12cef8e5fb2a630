import type { MovementFamily } from '../movementFamily';

export const FOREARM_FAMILIES: MovementFamily[] = [
  {
    pattern: 'reverseCurl',
    primaryMuscles: ['forearms'],
    secondaryMuscles: ['biceps'],
    variants: [
      {
        id: 'reverse-curl',
        name: 'Reverse Curl',
        equipment: 'barbell',
        cue: 'Curl with your palms down and your wrists straight.',
      },
      {
        id: 'ez-bar-reverse-curl',
        name: 'EZ-Bar Reverse Curl',
        equipment: 'specialtyBar',
        cue: 'Take the angled grips from above and lower slowly.',
      },
    ],
  },
  {
    pattern: 'wristCurl',
    primaryMuscles: ['forearms'],
    secondaryMuscles: [],
    variants: [
      {
        id: 'wrist-curl',
        name: 'Wrist Curl',
        equipment: 'dumbbell',
        cue: 'Rest your forearms on your thighs and move only your wrists.',
        aliases: ['Seated Palms-Up Wrist Curl', 'Seated Wrist Curl'],
      },
      {
        id: 'reverse-wrist-curl',
        name: 'Reverse Wrist Curl',
        equipment: 'dumbbell',
        cue: 'With your palms down, lift your knuckles as high as you can.',
        aliases: ['Wrist Extension', 'Seated Palms-Down Wrist Curl'],
      },
    ],
  },
  {
    pattern: 'grip',
    primaryMuscles: ['forearms'],
    secondaryMuscles: ['traps', 'abs'],
    variants: [
      {
        id: 'farmers-carry',
        name: 'Farmer’s Carry',
        equipment: 'dumbbell',
        loadType: 'timed',
        cue: 'Stand tall and walk with short, even steps.',
        aliases: ['Farmer’s Walk'],
      },
      {
        id: 'dead-hang',
        name: 'Dead Hang',
        equipment: 'pullUpBar',
        loadType: 'timed',
        cue: 'Wrap your thumbs around the bar and breathe slowly.',
      },
    ],
  },
];
