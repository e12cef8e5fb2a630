import { omit } from 'es-toolkit';
import { buildExercise } from './recordBuilders';

export function buildOutlineExercise(overrides = {}) {
  return omit(buildExercise(overrides), ['id', 'updatedAt', 'override']);
}

export function buildOutlineDay(overrides = {}) {
  return {
    name: 'Upper',
    weekday: 1,
    exercises: [buildOutlineExercise(), buildOutlineExercise({ movementId: 'barbell-row' })],
    pairs: [],
    ...overrides,
  };
}
