import type { ProgramTemplate } from '../../domain/program/programTemplate';

const FIVE_BY_FIVE = { setCount: 5, repMin: 5, repMax: 5 };

export const PROGRAM_TEMPLATES: ProgramTemplate[] = [
  {
    id: 'full-body',
    name: 'Full Body',
    description: 'Every major muscle in each workout, with a rest day between.',
    goal: 'muscle',
    days: [
      {
        name: 'Full Body A',
        weekday: 1,
        groups: [['back-squat'], ['bench-press'], ['barbell-row'], ['lying-leg-curl'], ['plank']],
      },
      {
        name: 'Full Body B',
        weekday: 3,
        groups: [
          ['deadlift'],
          ['overhead-press', 'lat-pulldown'],
          ['dumbbell-reverse-lunge'],
          ['cable-crunch'],
        ],
      },
      {
        name: 'Full Body C',
        weekday: 5,
        groups: [
          ['leg-press'],
          ['incline-dumbbell-press'],
          ['seated-cable-row'],
          ['hip-thrust'],
          ['dumbbell-curl', 'triceps-pushdown'],
        ],
      },
    ],
  },
  {
    id: 'upper-lower',
    name: 'Upper / Lower',
    description: 'Each half of the body twice a week, for size and strength.',
    goal: 'muscle',
    days: [
      {
        name: 'Upper A',
        weekday: 1,
        groups: [
          ['bench-press'],
          ['barbell-row'],
          ['overhead-press', 'lat-pulldown'],
          ['dumbbell-curl'],
          ['triceps-pushdown'],
        ],
      },
      {
        name: 'Lower A',
        weekday: 2,
        groups: [
          ['back-squat'],
          ['romanian-deadlift'],
          ['leg-extension'],
          ['standing-calf-raise'],
          ['cable-crunch'],
        ],
      },
      {
        name: 'Upper B',
        weekday: 4,
        groups: [
          ['pull-up'],
          ['incline-dumbbell-press'],
          ['seated-cable-row'],
          ['assisted-dip'],
          ['lateral-raise'],
          ['face-pull'],
        ],
      },
      {
        name: 'Lower B',
        weekday: 5,
        groups: [['deadlift'], ['leg-press'], ['hip-thrust'], ['lying-leg-curl'], ['plank']],
      },
    ],
  },
  {
    id: 'push-pull-legs',
    name: 'Push / Pull / Legs',
    description: 'High weekly volume for lifters who like to train most days.',
    goal: 'muscle',
    days: [
      {
        name: 'Push A',
        weekday: 1,
        groups: [
          ['bench-press'],
          ['seated-dumbbell-press'],
          ['cable-fly'],
          ['lateral-raise'],
          ['triceps-pushdown'],
        ],
      },
      {
        name: 'Pull A',
        weekday: 2,
        groups: [
          ['barbell-row'],
          ['lat-pulldown'],
          ['face-pull'],
          ['dumbbell-shrug'],
          ['dumbbell-curl'],
        ],
      },
      {
        name: 'Legs A',
        weekday: 3,
        groups: [
          ['back-squat'],
          ['romanian-deadlift'],
          ['leg-extension'],
          ['standing-calf-raise'],
          ['cable-crunch'],
        ],
      },
      {
        name: 'Push B',
        weekday: 4,
        groups: [
          ['overhead-press'],
          ['incline-dumbbell-press'],
          ['pec-deck'],
          ['lateral-raise'],
          ['overhead-cable-extension'],
        ],
      },
      {
        name: 'Pull B',
        weekday: 5,
        groups: [
          ['pull-up'],
          ['seated-cable-row'],
          ['straight-arm-pulldown'],
          ['reverse-pec-deck'],
          ['hammer-curl'],
        ],
      },
      {
        name: 'Legs B',
        weekday: 6,
        groups: [
          ['deadlift'],
          ['leg-press'],
          ['lying-leg-curl'],
          ['seated-calf-raise'],
          ['hanging-knee-raise'],
        ],
      },
    ],
  },
  {
    id: 'five-by-five',
    name: '5×5',
    description: 'Five barbell lifts. Add weight each time you get every rep.',
    goal: 'strength',
    settingsByMovement: {
      'back-squat': FIVE_BY_FIVE,
      'bench-press': FIVE_BY_FIVE,
      'barbell-row': FIVE_BY_FIVE,
      'overhead-press': FIVE_BY_FIVE,
      deadlift: { ...FIVE_BY_FIVE, setCount: 1 },
    },
    days: [
      { name: 'Workout A', weekday: 1, groups: [['back-squat'], ['bench-press'], ['barbell-row']] },
      { name: 'Workout B', weekday: 3, groups: [['back-squat'], ['overhead-press'], ['deadlift']] },
      { name: 'Workout C', weekday: 5, groups: [['back-squat'], ['bench-press'], ['barbell-row']] },
    ],
  },
  {
    id: 'dumbbells-only',
    name: 'Dumbbells Only',
    description: 'Full-body workouts with a pair of dumbbells and a bench.',
    goal: 'muscle',
    days: [
      {
        name: 'Dumbbells A',
        weekday: 1,
        groups: [
          ['goblet-squat'],
          ['dumbbell-bench-press', 'dumbbell-row'],
          ['dumbbell-romanian-deadlift'],
          ['lateral-raise'],
          ['plank'],
        ],
      },
      {
        name: 'Dumbbells B',
        weekday: 3,
        groups: [
          ['bulgarian-split-squat'],
          ['dumbbell-shoulder-press'],
          ['dumbbell-pullover'],
          ['dumbbell-hip-thrust'],
          ['dumbbell-curl', 'overhead-dumbbell-extension'],
        ],
      },
      {
        name: 'Dumbbells C',
        weekday: 5,
        groups: [
          ['dumbbell-romanian-deadlift'],
          ['incline-dumbbell-press', 'chest-supported-row'],
          ['dumbbell-reverse-lunge'],
          ['rear-delt-fly'],
          ['dumbbell-calf-raise'],
        ],
      },
    ],
  },
  {
    id: 'bodyweight-only',
    name: 'Bodyweight Only',
    description: 'Train anywhere with some floor space and a sturdy table.',
    goal: 'fitness',
    days: [
      {
        name: 'Bodyweight A',
        weekday: 1,
        groups: [['bodyweight-squat'], ['push-up', 'inverted-row'], ['glute-bridge'], ['plank']],
      },
      {
        name: 'Bodyweight B',
        weekday: 3,
        groups: [
          ['reverse-lunge'],
          ['pike-push-up', 'doorway-row'],
          ['single-leg-hip-hinge'],
          ['dead-bug'],
        ],
      },
      {
        name: 'Bodyweight C',
        weekday: 5,
        groups: [
          ['split-squat'],
          ['push-up', 'inverted-row'],
          ['sliding-leg-curl'],
          ['side-plank'],
        ],
      },
    ],
  },
];
