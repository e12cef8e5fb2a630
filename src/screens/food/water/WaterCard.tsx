import { clamp, range } from 'es-toolkit';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { SegmentedProgress } from '../../../components/charts/SegmentedProgress';
import { IconTile } from '../../../components/graphics/IconTile';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { ListItem } from '../../../components/lists/ListItem';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { WaterEntry } from '../../../domain/nutrition/food';
import { getGoalProgress } from '../../../domain/nutrition/nutrients';
import { formatDrink, formatWaterTotal, sumWaterMl } from '../../../domain/nutrition/water';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useSheet } from '../../../hooks/useSheet';
import { selectNutritionGoals, selectWaterUnit } from '../../../store/food/foodSelectors';
import { colors, getTint, sizes, spacing } from '../../../theme';
import { useWaterActions } from './useWaterActions';
import { WaterSheet } from './WaterSheet';

interface WaterCardProps {
  date: LocalDate;
  entries: WaterEntry[];
}

const MAX_SEGMENT_COUNT = 12;

export function WaterCard({ date, entries }: WaterCardProps): ReactElement {
  const goalMl = useAppSelector(selectNutritionGoals).waterMl;
  const unit = useAppSelector(selectWaterUnit);
  const isNarrow = useIsNarrowLayout();
  const { addWater } = useWaterActions(date, 'toast');
  const waterSheet = useSheet();

  const totalMl = sumWaterMl(entries);
  const glassMl = unit.glassAmount * unit.mlPerUnit;
  const glassText = formatDrink(glassMl, unit);
  const goalText = goalMl === null ? '' : `/ ${formatWaterTotal(goalMl, unit)} `;
  const segmentCount = clamp(Math.round((goalMl ?? 0) / glassMl), 1, MAX_SEGMENT_COUNT);
  const filledCount = getGoalProgress(totalMl, goalMl) * segmentCount;

  const addButton = (
    <Button
      isCompact
      variant="secondary"
      color={colors.textChart}
      icon={Plus}
      label={glassText}
      aria-label={`Add ${glassText} of water`}
      onPress={() => addWater(unit.glassAmount)}
      style={[styles.addButton, getTint(colors.water)]}
    />
  );
  return (
    <>
      <Card isPadded={false}>
        <ListItem control={addButton} onPress={() => waterSheet.open()} style={styles.item}>
          {!isNarrow && <IconTile icon={Droplet} color={colors.water} />}
          <View style={styles.progress}>
            <View style={styles.figures}>
              <AppText variant="bodyStrong">Water</AppText>
              <Figure
                variant="button"
                value={formatWaterTotal(totalMl, unit)}
                unit={goalText + unit.total.label}
              />
            </View>
            {goalMl !== null && (
              <SegmentedProgress
                segments={range(segmentCount).map(index => filledCount - index)}
                color={colors.water}
                height={sizes.progressBar}
              />
            )}
          </View>
        </ListItem>
      </Card>
      <WaterSheet key={waterSheet.key} date={date} entries={entries} {...waterSheet.props} />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.rowPadding },
  progress: { flex: 1, gap: spacing.iconGap },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  addButton: { paddingHorizontal: spacing.cardGap },
});
