import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import type { Meal } from '../../../domain/nutrition/food';
import { MEAL_LABELS, MEALS } from '../../../domain/nutrition/meals';

interface MealPickerProps {
  label?: string;
  meal: Meal;
  onChange: (meal: Meal) => void;
}

const MEAL_OPTIONS = MEALS.map(value => ({ value, label: MEAL_LABELS[value] }));

export function MealPicker({ label = 'Meal', meal, onChange }: MealPickerProps): ReactElement {
  return <SegmentedControl label={label} options={MEAL_OPTIONS} value={meal} onChange={onChange} />;
}
