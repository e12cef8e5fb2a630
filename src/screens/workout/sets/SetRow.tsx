import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import type { LoadType } from '../../../domain/movement/movement';
import { formatLoad, formatReps, formatSet } from '../../../domain/session/formatSet';
import type { SetKind, SetLog } from '../../../domain/session/session';
import { isWeightMissing } from '../../../domain/session/setInput';
import { getRepsOrSeconds } from '../../../domain/statistics/setMeasures';
import type { WeightUnit } from '../../../domain/weight/weight';
import {
  colors,
  maxFontScales,
  opacities,
  radii,
  sizes,
  workoutSizes,
  type Color,
} from '../../../theme';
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
  const isNarrow = useIsNarrowLayout();
  const lastResult = lastSet && formatSet(lastSet, loadType, unit, { compact: true });
  const kindLabel = KIND_LABELS[set.kind];
  const load = isWeightMissing(set, loadType)
    ? null
    : (formatLoad(set.weight, loadType, unit) ?? 'BW');
  const amount = getRepsOrSeconds(set);
  const figureProps = {
    color: set.kind === 'warmup' ? colors.textSecondary : colors.textPrimary,
    maxFontSizeMultiplier: maxFontScales.display,
  };
  // A screen reader joins the labels of the cells into the row's name, hence their commas.
  return (
    <Pressable
      role="button"
      aria-expanded={isSelected}
      // This Pressable does not map aria-expanded to the native state.
      accessibilityState={{ expanded: isSelected }}
      onPress={() => onSelect(isSelected ? null : set.id)}
      style={({ pressed }) => [columnStyles.row, styles.row, pressed && styles.pressed]}
    >
      <View
        role="img"
        aria-label={set.done ? `${name}, logged,` : `${name},`}
        style={columnStyles.status}
      >
        <SetDisc set={set} setNumber={props.setNumber} isNext={props.isNext} />
      </View>
      <AppText
        aria-label={kindLabel ? undefined : `last time ${lastResult ?? 'none'},`}
        variant={isNarrow ? 'footnote' : 'caption'}
        color={kindLabel?.color}
        maxFontSizeMultiplier={maxFontScales.display}
        style={columnStyles.last}
      >
        {kindLabel?.text ?? lastResult ?? '–'}
      </AppText>
      <Figure
        aria-label={`${load ?? 'no weight'},`}
        value={load ?? '–'}
        style={columnStyles.weight}
        {...figureProps}
      />
      <Figure
        aria-label={formatReps(amount, loadType)}
        value={amount}
        unit={loadType === 'timed' ? 's' : undefined}
        style={columnStyles.amount}
        {...figureProps}
      />
      <View
        aria-hidden={set.rpe === null}
        style={[columnStyles.effort, styles.effort, set.rpe !== null && styles.rated]}
      >
        <AppText
          aria-label={set.rpe === null ? undefined : `RPE ${set.rpe}`}
          variant={set.rpe === null ? 'caption' : 'captionStrong'}
          maxFontSizeMultiplier={maxFontScales.display}
        >
          {set.rpe ?? (set.kind === 'warmup' ? '' : '–')}
        </AppText>
      </View>
    </Pressable>
  );
}

/** Renders again only when its own set or state changes. */
export const SetRow = memo(UnmemoizedSetRow);

const styles = StyleSheet.create({
  row: { minHeight: sizes.largeTouchTarget },
  pressed: { opacity: opacities.pressed },
  effort: {
    minHeight: workoutSizes.effortPill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  rated: { backgroundColor: colors.divider },
});
