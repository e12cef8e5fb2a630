import { getCatalogMovement } from '../../../../data/movements/catalog';
import { createExercise } from '../createExercise';

describe('createExercise', () => {
  it('gives a heavy lift the default rest of 90 s', () => {
    const preferences = { goal: 'strength', units: 'kg' };

    expect(createExercise('id', getCatalogMovement('back-squat'), preferences).restSec).toBe(90);
  });
});
