import { buildTemplateOutline } from '../../../domain/program/programTemplate';
import { createProgramOutlineSchema } from '../../../domain/program/programValidation';
import { getCatalogMovement, MOVEMENT_CATALOG } from '../../movements/catalog';
import { PROGRAM_TEMPLATES } from '../programTemplates';

function buildOutline(templateId, gymDays = []) {
  const template = PROGRAM_TEMPLATES.find(({ id }) => id === templateId);
  return buildTemplateOutline(template, { gymDays, units: 'lb' });
}

describe('PROGRAM_TEMPLATES', () => {
  it.each(PROGRAM_TEMPLATES)('builds a valid outline from $id', ({ id }) => {
    const outline = buildOutline(id);

    expect(createProgramOutlineSchema(MOVEMENT_CATALOG).parse(outline)).toEqual(outline);
  });

  it.each([
    ['dumbbells-only', ['dumbbell', 'bodyweight']],
    ['bodyweight-only', ['bodyweight']],
  ])('limits %s to %j', (id, expected) => {
    const exercises = buildOutline(id).days.flatMap(day => day.exercises);

    expect(
      new Set(exercises.map(({ movementId }) => getCatalogMovement(movementId).equipment)),
    ).toEqual(new Set(expected));
  });

  it('applies the template’s settings over the defaults', () => {
    expect(buildOutline('five-by-five').days[0].exercises[0]).toMatchObject({
      setCount: 5,
      repMin: 5,
      repMax: 5,
      increment: { value: '5', unit: 'lb' },
    });
  });

  it.each([
    [
      [0, 2, 4],
      [2, 4, 0],
    ],
    [
      [2, 4],
      [1, 3, 5],
    ],
  ])('for gym days %j schedules three days on %j', (gymDays, expected) => {
    expect(buildOutline('full-body', gymDays).days.map(day => day.weekday)).toEqual(expected);
  });
});
