import { use, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import type { SessionExercise } from '../../../domain/session/session';
import {
  findMatchingSet,
  formatSetName,
  getSetNumber,
} from '../../../domain/workout/describeWorkout';
import { findNextSet } from '../../../domain/workout/setOrder';
import { applyOpacity, borderWidths, colors, opacities, radii } from '../../../theme';
import { useExerciseDetails, useLastResult } from '../hooks/useExerciseDetails';
import { SetSelectionContext, useWorkoutControls } from '../WorkoutControls';
import { EffortPrompt } from './EffortPrompt';
import { SetActions } from './SetActions';
import { SetRow } from './SetRow';
import { SetTableHeader } from './SetTableHeader';

interface SetTableProps {
  exercise: SessionExercise;
}

export function SetTable({ exercise }: SetTableProps): ReactElement {
  const { selectSet, scrollIntoView } = useWorkoutControls();
  const { selectedSetId, loggedSetId } = use(SetSelectionContext);
  const { unit } = useExerciseDetails(exercise);
  const lastSets = useLastResult(exercise)?.exercise.sets ?? [];
  const { sets, loadType } = exercise;
  const nextSet = findNextSet(exercise);

  const nextRowRef = useRef<ViewInstance>(null);
  const showNextRow = useEffectEvent(() => scrollIntoView(nextRowRef.current));
  useEffect(() => showNextRow(), [nextSet?.id]);

  return (
    <View>
      {sets.length > 0 && <SetTableHeader loadType={loadType} />}
      {sets.map(set => {
        const entry = { exercise, set };
        const isSelected = set.id === selectedSetId;
        const isJustLogged = set.done && set.id === loggedSetId && selectedSetId === null;
        return (
          <View
            key={set.id}
            ref={set === nextSet ? nextRowRef : undefined}
            style={[styles.frame, isSelected && styles.selected, isJustLogged && styles.justLogged]}
          >
            <SetRow
              set={set}
              name={formatSetName(entry)}
              setNumber={getSetNumber(entry)}
              lastSet={findMatchingSet(entry, lastSets)}
              loadType={loadType}
              unit={unit}
              isNext={set === nextSet}
              isSelected={isSelected}
              onSelect={selectSet}
            />
            {isSelected && <SetActions entry={entry} />}
            {isJustLogged && <EffortPrompt set={set} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.transparent,
  },
  selected: {
    borderColor: applyOpacity(colors.action, opacities.tintBorder),
    backgroundColor: applyOpacity(colors.action, opacities.highlight),
  },
  justLogged: { borderColor: colors.divider, backgroundColor: colors.card },
});
