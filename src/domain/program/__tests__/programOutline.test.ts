import { v7 as createId } from 'uuid';
import { buildOutlineDay, buildOutlineExercise } from '../../../../test/builders/outlineBuilders';
import { exerciseSchema } from '../exercise';
import { programSchema } from '../program';
import { buildProgramRecords, flattenGroups } from '../programOutline';

function buildRecords(days) {
  return buildProgramRecords(
    { name: 'Plan', days },
    { createId, source: 'manual', active: true, startsOn: '2027-01-11' },
  );
}

describe('buildProgramRecords', () => {
  it('builds records that the stored schemas accept', () => {
    const { program, exercises } = buildRecords([buildOutlineDay()]);

    expect(programSchema.omit({ updatedAt: true }).parse(program)).toEqual(program);
    expect(exerciseSchema.omit({ updatedAt: true }).array().parse(exercises)).toEqual(exercises);
  });

  it('shares equal exercises between days', () => {
    const { program } = buildRecords([buildOutlineDay(), buildOutlineDay({ weekday: 4 })]);

    expect(program.days[1].exerciseIds).toEqual(program.days[0].exerciseIds);
  });

  it('creates another exercise for another rep range', () => {
    const heavyDay = buildOutlineDay({
      weekday: 4,
      exercises: [buildOutlineExercise({ repMin: 4 })],
    });

    expect(buildRecords([buildOutlineDay(), heavyDay]).exercises).toHaveLength(3);
  });

  it('creates another exercise for a repeat within a day', () => {
    const day = buildOutlineDay({ exercises: [buildOutlineExercise(), buildOutlineExercise()] });

    expect(buildRecords([day]).exercises).toHaveLength(2);
  });

  it('converts pair indexes to exercise ids', () => {
    const { program, exercises } = buildRecords([buildOutlineDay({ pairs: [[1, 0]] })]);

    expect(program.days[0].pairs).toEqual([[exercises[1].id, exercises[0].id]]);
  });

  it('throws for a pair index outside the day', () => {
    expect(() => buildRecords([buildOutlineDay({ pairs: [[0, 2]] })])).toThrow('received 2');
  });
});

describe('flattenGroups', () => {
  it('indexes each pair by its position in the day', () => {
    expect(flattenGroups([['a'], ['b', 'c']])).toEqual({
      exercises: ['a', 'b', 'c'],
      pairs: [[1, 2]],
    });
  });
});
