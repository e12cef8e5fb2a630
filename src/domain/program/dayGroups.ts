import type { ProgramDay } from './program';

/** One exercise, or the A and B of a superset. */
export type ExerciseGroup<T> = [T] | [T, T];

export function mapGroup<T, U>(
  group: ExerciseGroup<T>,
  transform: (item: T) => U,
): ExerciseGroup<U> {
  return group.length === 1 ? [transform(group[0])] : [transform(group[0]), transform(group[1])];
}

/** Groups the exercise ids of `day` in order. A pair takes the position of its earlier member. */
export function groupDayExercises(
  day: Pick<ProgramDay, 'exerciseIds' | 'pairs'>,
): ExerciseGroup<string>[] {
  const groups = day.exerciseIds.map(
    (exerciseId): ExerciseGroup<string> =>
      day.pairs.find(pair => pair.includes(exerciseId)) ?? [exerciseId],
  );
  return [...new Set(groups)];
}
