import { addDays, getWeekday, type LocalDate } from '../../src/domain/calendar/localDate';
import type { Exercise } from '../../src/domain/program/exercise';
import type { Program, ProgramDay } from '../../src/domain/program/program';

type Lift = [movementId: string, firstWeight: string, increment: string, reps: [number, number]];

interface SampleDay {
  name: string;
  /** Days after today's weekday, so that a workout is always due today. */
  dayOffset: number;
  lifts: Lift[];
  pairedIndexes?: [number, number];
}

const SAMPLE_DAYS: SampleDay[] = [
  {
    name: 'Upper A',
    dayOffset: 0,
    pairedIndexes: [2, 3],
    lifts: [
      ['bench-press', '50', '2.5', [8, 12]],
      ['barbell-row', '45', '2.5', [8, 12]],
      ['overhead-press', '30', '2.5', [8, 12]],
      ['lat-pulldown', '40', '2.5', [8, 12]],
      ['dumbbell-curl', '8', '2', [10, 15]],
      ['triceps-pushdown', '17.5', '2.5', [10, 15]],
    ],
  },
  {
    name: 'Lower A',
    dayOffset: 1,
    lifts: [
      ['back-squat', '70', '2.5', [5, 8]],
      ['romanian-deadlift', '60', '2.5', [8, 12]],
      ['leg-extension', '35', '5', [10, 15]],
      ['standing-calf-raise', '40', '5', [10, 15]],
      ['plank', '0', '2.5', [30, 60]],
    ],
  },
  {
    name: 'Upper B',
    dayOffset: 3,
    lifts: [
      ['bench-press', '50', '2.5', [4, 6]],
      ['pull-up', '0', '2.5', [4, 8]],
      ['incline-dumbbell-press', '16', '2', [8, 12]],
      ['assisted-dip', '35', '5', [8, 12]],
      ['lateral-raise', '5', '1', [10, 15]],
    ],
  },
  {
    name: 'Lower B',
    dayOffset: 4,
    lifts: [
      ['deadlift', '90', '5', [4, 6]],
      ['leg-press', '110', '10', [8, 12]],
      ['lying-leg-curl', '25', '5', [10, 15]],
      ['cable-crunch', '25', '2.5', [10, 15]],
    ],
  },
];

const FALLBACK_FIRST_WEIGHT = '20';

/** Returns the kilograms that the sample lifter enters in a movement's first session. */
export function getFirstWeight(movementId: string): string {
  const lift = SAMPLE_DAYS.flatMap(day => day.lifts).find(([id]) => id === movementId);
  return lift?.[1] ?? FALLBACK_FIRST_WEIGHT;
}

function buildExercise([movementId, , increment, [repMin, repMax]]: Lift, id: string): Exercise {
  return {
    id,
    updatedAt: 0,
    movementId,
    setCount: 3,
    repMin,
    repMax,
    startingWeight: null,
    increment: { value: increment, unit: 'kg' },
    unit: null,
    restSec: repMax <= 8 ? 150 : 90,
    override: null,
  };
}

export function buildSampleProgram(
  startsOn: LocalDate,
  today: LocalDate,
  createId: () => string,
): { program: Program; exercises: Exercise[] } {
  const exercises: Exercise[] = [];
  const days = SAMPLE_DAYS.map(({ name, dayOffset, lifts, pairedIndexes = [] }): ProgramDay => {
    const dayExercises = lifts.map(lift => buildExercise(lift, createId()));
    exercises.push(...dayExercises);
    const exerciseIds = dayExercises.map(exercise => exercise.id);
    const [firstId, secondId] = pairedIndexes.map(index => exerciseIds[index]);
    return {
      id: createId(),
      name,
      weekday: getWeekday(addDays(today, dayOffset)),
      exerciseIds,
      pairs: firstId && secondId ? [[firstId, secondId]] : [],
    };
  });
  const program: Program = {
    id: createId(),
    updatedAt: 0,
    name: 'Upper / Lower',
    source: 'manual',
    days,
    active: true,
    startsOn,
  };
  return { program, exercises };
}
