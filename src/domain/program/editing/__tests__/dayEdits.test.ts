import * as fc from 'fast-check';
import { buildProgramDay } from '../../../../../test/builders/recordBuilders';
import {
  appendExercise,
  pairExercises,
  removeExercise,
  reorderExercises,
  replaceExerciseId,
  shiftExercise,
  unpairExercise,
} from '../dayEdits';

/** `a bc d` is a day of four exercises in which b and c are paired. */
function parseDay(layout) {
  const groups = layout.split(' ').map(group => [...group]);
  return buildProgramDay({
    id: 'day',
    exerciseIds: groups.flat(),
    pairs: groups.filter(group => group.length === 2),
  });
}

test.each([
  [
    'pairing joins two exercises at the earlier index',
    day => pairExercises(day, 'd', 'a'),
    'da bc',
  ],
  ['pairing frees a former partner', day => pairExercises(day, 'a', 'c'), 'ac b d'],
  ['pairing partners in reverse switches A and B', day => pairExercises(day, 'c', 'b'), 'a cb d'],
  [
    'pairing an exercise with itself changes nothing',
    day => pairExercises(day, 'a', 'a'),
    'a bc d',
  ],
  ['pairing across days changes nothing', day => pairExercises(day, 'a', 'x'), 'a bc d'],
  ['unpairing frees both partners', day => unpairExercise(day, 'c'), 'a b c d'],
  ['removing a partner unpairs the other', day => removeExercise(day, 'b'), 'a c d'],
  ['appending a listed exercise changes nothing', day => appendExercise(day, 'a'), 'a bc d'],
  ['a replacement keeps the pair', day => replaceExerciseId(day, 'b', 'x'), 'a xc d'],
  ['shifting passes a whole pair', day => shiftExercise(day, 'a', 1), 'bc a d'],
  ['shifting a partner moves the pair', day => shiftExercise(day, 'c', -1), 'bc a d'],
  ['shifting past the first index changes nothing', day => shiftExercise(day, 'a', -1), 'a bc d'],
  ['reordering puts omitted exercises last', day => reorderExercises(day, ['d', 'a']), 'd a bc'],
])('%s', (_name, edit, layout) => {
  const { exerciseIds, pairs } = edit(parseDay('a bc d'));
  const expected = parseDay(layout);
  expect([exerciseIds, new Set(pairs)]).toEqual([expected.exerciseIds, new Set(expected.pairs)]);
});

test('any sequence of edits leaves pairs disjoint, adjacent and within the day', () => {
  const id = fc.constantFrom(...'abcdef');
  const edit = fc.constantFrom(
    pairExercises,
    unpairExercise,
    appendExercise,
    removeExercise,
    (day, first) => shiftExercise(day, first, 1),
    (day, first, second) => reorderExercises(day, [first, second]),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(edit, id, id), { maxLength: 40, size: 'max' }), steps => {
      const { exerciseIds, pairs } = steps.reduce(
        (day, [applyEdit, first, second]) => applyEdit(day, first, second),
        parseDay('a bc d e'),
      );
      expect(new Set(exerciseIds).size).toBe(exerciseIds.length);
      expect(new Set(pairs.flat()).size).toBe(pairs.length * 2);
      expect(pairs.filter(pair => !exerciseIds.join('').includes(pair.join('')))).toEqual([]);
    }),
    { seed: 20270111 },
  );
});
