import { intersection, sumBy, uniq, uniqBy, without } from 'es-toolkit';
import { WEEKDAYS } from '../../../domain/calendar/localDate';
import { equipmentSchema } from '../../../domain/movement/movement';
import {
  DEFAULT_PREFERENCES,
  experienceSchema,
  goalSchema,
} from '../../../domain/preferences/preferences';
import { createProgramOutlineSchema } from '../../../domain/program/programValidation';
import { getCatalogMovement, MOVEMENT_CATALOG } from '../../movements/catalog';
import { buildStarterPlan } from '../starterPlan';
import { buildWeeklySplit } from '../weeklySplit';

const PUSH_PATTERNS = ['horizontalPush', 'inclinePush', 'verticalPush', 'chestFly'];
const PULL_PATTERNS = ['horizontalPull', 'verticalPull', 'pullover', 'rearDelt'];

function listSubsets(items) {
  return items.reduce(
    (subsets, item) => subsets.flatMap(subset => [subset, [...subset, item]]),
    [[]],
  );
}

function listMovements(day) {
  return day.exercises.map(({ movementId }) => getCatalogMovement(movementId));
}

function countSets({ days }, patterns) {
  return sumBy(
    days.flatMap(day => day.exercises),
    ({ movementId, setCount }) =>
      patterns.includes(getCatalogMovement(movementId).pattern) ? setCount : 0,
  );
}

const gymDaySets = listSubsets(WEEKDAYS).slice(1);
const equipmentSets = listSubsets(without(equipmentSchema.options, 'bodyweight'));
// Gym days with the same workout types produce the same workouts, so one of each is enough.
const distinctGymDaySets = uniqBy(gymDaySets, gymDays =>
  buildWeeklySplit(gymDays)
    .map(day => day.type)
    .sort()
    .join(),
);
const profiles = goalSchema.options.flatMap(goal =>
  experienceSchema.options.map(experience => ({ goal, experience, units: 'kg' })),
);

const INVARIANTS = {
  'uses only available equipment': (plan, equipment) =>
    plan.days
      .flatMap(listMovements)
      .every(
        movement => movement.equipment === 'bodyweight' || equipment.includes(movement.equipment),
      ),
  'repeats no movement in a day': plan =>
    plan.days.every(day => uniq(listMovements(day)).length === day.exercises.length),
  'has 3 to 6 exercises a day': plan =>
    plan.days.every(({ exercises }) => exercises.length >= 3 && exercises.length <= 6),
  'balances push and pull': plan => {
    const ratio = countSets(plan, PUSH_PATTERNS) / countSets(plan, PULL_PATTERNS);
    return ratio >= 2 / 3 && ratio <= 3 / 2;
  },
  'has a squat and a hinge': plan =>
    countSets(plan, ['squat']) > 0 && countSets(plan, ['hinge', 'backExtension']) > 0,
};

function listViolations(input) {
  const plan = buildStarterPlan(input);
  return Object.entries(INVARIANTS)
    .filter(([, isSatisfied]) => !isSatisfied(plan, input.equipment))
    .map(([invariant]) => `${invariant}: gymDays ${input.gymDays}, equipment ${input.equipment}`);
}

function buildPlan(overrides) {
  return buildStarterPlan({ ...DEFAULT_PREFERENCES, ...overrides });
}

function hasConsecutiveMuscle({ days }) {
  const listMuscles = weekday =>
    days
      .filter(day => day.weekday === weekday)
      .flatMap(listMovements)
      .filter(movement => movement.muscleGroup !== 'core')
      .flatMap(movement => movement.primaryMuscles);
  // Pressing and rear delt work load different heads of the shoulder.
  return WEEKDAYS.some(
    weekday =>
      without(intersection(listMuscles(weekday), listMuscles((weekday + 1) % 7)), 'shoulders')
        .length > 0,
  );
}

describe('buildStarterPlan', () => {
  it.each(profiles)(
    'keeps every invariant for $experience $goal with any days and equipment',
    profile => {
      const violations = distinctGymDaySets.flatMap(gymDays =>
        equipmentSets.flatMap(equipment => listViolations({ ...profile, gymDays, equipment })),
      );

      expect(violations.slice(0, 5)).toEqual([]);
    },
  );

  it.each(profiles)('builds valid outlines for $experience $goal', profile => {
    const plans = distinctGymDaySets.map(gymDays => buildPlan({ ...profile, gymDays }));

    expect(
      createProgramOutlineSchema(MOVEMENT_CATALOG).array().safeParse(plans).error,
    ).toBeUndefined();
  });

  it('plans exactly the gym days', () => {
    expect(gymDaySets.map(gymDays => buildPlan({ gymDays }).days.map(day => day.weekday))).toEqual(
      gymDaySets,
    );
  });

  it('trains no muscle on consecutive days', () => {
    expect(gymDaySets.filter(gymDays => hasConsecutiveMuscle(buildPlan({ gymDays })))).toEqual([]);
  });

  it.each([
    [[3], 'Full Body', ['Full Body']],
    [[0, 1], 'Upper / Lower', ['Lower', 'Upper']],
    [[1, 2, 3], 'Push / Pull / Legs', ['Push', 'Pull', 'Legs']],
    [[1, 2, 4, 5], 'Upper / Lower', ['Upper A', 'Lower A', 'Upper B', 'Lower B']],
  ])('splits gym days %j as %s', (gymDays, name, dayNames) => {
    expect(buildPlan({ gymDays })).toMatchObject({
      name,
      days: dayNames.map(dayName => ({ name: dayName })),
    });
  });

  it.each([
    ['novice', 3, 5, 5],
    ['intermediate', 3, 8, 12],
    ['advanced', 4, 8, 12],
  ])('gives the %s back squat %i sets of %i–%i', (experience, setCount, repMin, repMax) => {
    expect(buildPlan({ experience }).days[0].exercises[0]).toMatchObject({
      movementId: 'back-squat',
      setCount,
      repMin,
      repMax,
    });
  });

  it('rests a novice for three minutes between sets of five', () => {
    const { days } = buildPlan({ experience: 'novice', goal: 'muscle' });

    expect(days[0].exercises[0]).toMatchObject({ repMax: 5, restSec: 180 });
  });

  it('starts each of five days with a different movement', () => {
    const { days } = buildPlan({ gymDays: [1, 2, 3, 4, 5] });

    expect(uniqBy(days, day => day.exercises[0].movementId)).toHaveLength(5);
  });

  it('sets increments in the lifter’s unit', () => {
    expect(buildPlan({ units: 'lb' }).days[0].exercises[0].increment).toEqual({
      value: '5',
      unit: 'lb',
    });
  });

  it('throws without gym days', () => {
    expect(() => buildPlan({ gymDays: [] })).toThrow('gymDays');
  });
});
