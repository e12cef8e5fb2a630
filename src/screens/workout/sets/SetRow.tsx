import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import type { LoadType } from '../../../domain/movement/movement';
import { formatLoad, formatSet } from '../../../domain/session/formatSet';
import type { SetKind, SetLog } from '../../../domain/session/session';
import { isWeightMissing } from '../../../domain/session/setInput';
import { getRepsOrSeconds } from '../../../domain/statistics/setMeasures';
import type { WeightUnit } from '../../../domain/weight/weight';
import { colors, maxFontScales, radii, sizes, type Color } from '../../../theme';
import { workoutSizes } from '../../../theme/workoutSizes';
import { columnStyles } from './columnStyles';
import { SetDisc } from './SetDisc';

interface SetRowProps {
  set: SetLog;
  name: string;
  setNumber: number;
  /** The matching set of the last session. */
  lastSet: SetLog | undefined;
  loadType: LoadType;
  unit: WeightUnit;
  isNext: boolean;
  isSelected: boolean;
  onSelect: (setId: string | null) => void;
}

const KIND_LABELS: Partial<Record<SetKind, { text: string; color: Color }>> = {
  warmup: { text: 'Warm-up', color: colors.warmup },
  drop: { text: 'Drop set', color: colors.textChart },
};

function UnmemoizedSetRow(props: SetRowProps): ReactElement {
  const { set, name, lastSet, loadType, unit, isSelected, onSelect } = props;
  const lastResult = lastSet && formatSet(lastSet, loadType, unit, { compact: true });
  const kindLabel = KIND_LABELS[set.kind];
  const emptyLoad = isWeightMissing(set, loadType) ? '–' : 'BW';
  const figureProps = {
    color: set.kind === 'warmup' ? colors.textSecondary : colors.textPrimary,
    maxFontSizeMultiplier: maxFontScales.display,
  };
  const label = compact([
    name,
    formatSet(set, loadType, unit),
    set.done && 'logged',
    set.rpe && `RPE ${set.rpe}`,
    lastResult && `last time ${lastResult}`,
  ]).join(', ');
  return (
    <AppPressable
      aria-label={label}
      aria-expanded={isSelected}
      onPress={() => onSelect(isSelected ? null : set.id)}
      style={[columnStyles.row, styles.row]}
    >
      <View style={columnStyles.status}>
        <SetDisc set={set} setNumber={props.setNumber} isNext={props.isNext} />
      </View>
      <AppText
        variant="caption"
        color={kindLabel?.color}
        maxFontSizeMultiplier={maxFontScales.display}
        style={columnStyles.last}
      >
        {kindLabel?.text ?? lastResult ?? '–'}
      </AppText>
      <Figure
        value={formatLoad(set.weight, loadType, unit) ?? emptyLoad}
        style={columnStyles.weight}
        {...figureProps}
      />
      <Figure
        value={getRepsOrSeconds(set)}
        unit={loadType === 'timed' ? 's' : undefined}
        style={columnStyles.amount}
        {...figureProps}
      />
      <View style={[columnStyles.effort, styles.effort, set.rpe !== null && styles.rated]}>
        <AppText
          variant={set.rpe === null ? 'caption' : 'captionStrong'}
          maxFontSizeMultiplier={maxFontScales.display}
        >
          {set.rpe ?? (set.kind === 'warmup' ? '' : '–')}
        </AppText>
      </View>
    </AppPressable>
  );
}

/** Renders again only when its own set or state changes. */
export const SetRow = memo(UnmemoizedSetRow);

const styles = StyleSheet.create({
  row: { minHeight: sizes.largeTouchTarget },
  effort: {
    minHeight: workoutSizes.effortPill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  rated: { backgroundColor: colors.divider },
});
