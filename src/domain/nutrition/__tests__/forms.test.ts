import { buildFood } from '../../../../test/builders/foodBuilders';
import { createAmountSchema } from '../amountInput';
import { createFoodFormValues, foodFormSchema } from '../foodForm';
import { calculateMacroKcal, createGoalsFormSchema } from '../goalsForm';
import { WATER_UNITS } from '../water';

describe('an amount field', () => {
  const schema = createAmountSchema(0.01, 50);

  test.each(['0,5', '0.5', '.5', ' 0,500 '])('reads %p as 0.5', text => {
    expect(schema.parse(text)).toBe(0.5);
  });

  test.each(['', '0', '-1', '51', '1e1', 'two', '1.2.3'])('rejects %p with the range', text => {
    expect(schema.safeParse(text).error.issues).toMatchObject([
      { message: 'Enter a number from 0.01 to 50.' },
    ]);
  });

  test('rejects a comma that could separate thousands', () => {
    expect(schema.safeParse('1,200').error.issues).toMatchObject([
      { message: 'Leave out the thousands comma.' },
    ]);
  });
});

describe('the food form', () => {
  const values = createFoodFormValues({ name: 'Soup', kcal: 120 });

  test('keeps blank macros unknown', () => {
    expect(foodFormSchema.parse({ ...values, fat: '0' })).toMatchObject({ protein: null, fat: 0 });
  });

  test('names an unnamed serving after its quantity', () => {
    const food = foodFormSchema.parse({ ...values, servingAmount: '300', servingUnit: 'ml' });
    expect(food.servingLabel).toBe('300 ml');
  });

  test('renames such a serving when its quantity is edited', () => {
    const storedValues = createFoodFormValues(buildFood({ servingLabel: '250 g' }));
    expect(foodFormSchema.parse({ ...storedValues, servingAmount: '80' }).servingLabel).toBe(
      '80 g',
    );
  });

  test.each([
    ['name', ' '],
    ['name', 'x'.repeat(81)],
    ['kcal', ''],
    ['protein', '-1'],
    ['servingAmount', '0'],
  ])('reports an error at %s for %p', (field, text) => {
    const { error } = foodFormSchema.safeParse({ ...values, [field]: text });
    expect(error.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('the goals form', () => {
  const values = { kcal: '', protein: '160', carbs: '310', fat: '80', waterMl: '100' };

  test('stores no goal for a blank field, and fluid ounces as millilitres', () => {
    expect(createGoalsFormSchema(WATER_UNITS.lb).parse(values)).toMatchObject({
      kcal: null,
      waterMl: 2957,
    });
  });

  test('calculates the energy of the macro goals', () => {
    expect(calculateMacroKcal(values)).toBe(2600);
  });
});
