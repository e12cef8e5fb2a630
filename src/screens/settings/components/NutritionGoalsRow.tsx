import { compact } from 'es-toolkit';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { formatKcal } from '../../../domain/nutrition/portion';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useSheet } from '../../../hooks/useSheet';
import { selectNutritionGoals } from '../../../store/food/foodSelectors';
import { formatNumber } from '../../../utils/formatNumber';
import { GoalsSheet } from '../../food/forms/GoalsSheet';

export function NutritionGoalsRow(): ReactElement {
  const { kcal, protein } = useAppSelector(selectNutritionGoals);
  const sheet = useSheet();
  const goals = compact([
    kcal && formatKcal(kcal),
    protein && `${formatNumber(protein)} g protein`,
  ]);
  return (
    <>
      <ListRow
        icon={Utensils}
        label="Nutrition goals"
        caption={goals.join(' · ') || 'Calories, macros and water'}
        onPress={() => sheet.open()}
      />
      <GoalsSheet key={sheet.key} {...sheet.props} />
    </>
  );
}
