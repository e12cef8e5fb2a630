import { v7 as createUuid } from 'uuid';
import { toTimestamp } from '../../src/domain/calendar/localDate';

export function buildWeight(value, unit = 'kg') {
  return { value: String(value), unit };
}

export function buildSet(overrides = {}) {
  return {
    id: createUuid(),
    kind: 'working',
    weight: buildWeight(60),
    reps: 8,
    seconds: null,
    rpe: null,
    done: true,
    ...overrides,
  };
}

export function buildSessionExercise(overrides = {}) {
  return {
    id: createUuid(),
    exerciseId: null,
    movementId: 'bench-press',
    name: 'Bench Press',
    loadType: 'external',
    plan: null,
    restSec: 90,
    pairId: null,
    isJustToday: false,
    note: '',
    sets: [buildSet()],
    ...overrides,
  };
}

export function buildSession({ date = '2027-01-04', ...overrides } = {}) {
  return {
    id: createUuid(),
    updatedAt: 0,
    status: 'completed',
    name: 'Upper A',
    date,
    programDayId: null,
    scheduledFor: null,
    startedAt: toTimestamp(date, '18:00'),
    endedAt: toTimestamp(date, '19:00'),
    importId: null,
    note: '',
    exercises: [buildSessionExercise()],
    ...overrides,
  };
}

export function buildExercise(overrides = {}) {
  return {
    id: createUuid(),
    updatedAt: 0,
    movementId: 'bench-press',
    setCount: 3,
    repMin: 8,
    repMax: 12,
    startingWeight: null,
    increment: buildWeight(2.5),
    unit: null,
    restSec: 90,
    override: null,
    ...overrides,
  };
}

export function buildProgramDay(overrides = {}) {
  return {
    id: createUuid(),
    name: 'Upper A',
    weekday: 1,
    exerciseIds: [],
    pairs: [],
    ...overrides,
  };
}

export function buildProgram(overrides = {}) {
  return {
    id: createUuid(),
    updatedAt: 0,
    name: 'Upper / Lower',
    source: 'manual',
    days: [buildProgramDay()],
    active: true,
    startsOn: '2027-01-04',
    ...overrides,
  };
}
