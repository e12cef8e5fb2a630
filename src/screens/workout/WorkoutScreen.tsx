import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '../../components/layout/DoubleTapGuard';
import { Page } from '../../components/layout/Page';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { listSets, type ActiveWorkout } from '../../domain/workout/activeWorkout';
import { WorkoutContent } from './components/WorkoutContent';
import { WorkoutHeader } from './components/WorkoutHeader';
import { useWorkoutScreen } from './hooks/useWorkoutScreen';
import { RestBar } from './rest/RestBar';
import { RequestedSheet } from './sheets/RequestedSheet';
import { SetSelectionContext, WorkoutControlsContext } from './WorkoutControls';

/** Changes when Done, Undo, Next or Skip puts another control where it was. */
function getLayoutKey({ session, currentExerciseId, rest }: ActiveWorkout): string {
  const loggedCount = listSets(session).filter(({ set }) => set.done).length;
  return [loggedCount, currentExerciseId, rest?.setId].join();
}

export function WorkoutScreen(): ReactElement | null {
  const { workout, hasEnded, controls, selection, sheet, scrollProps } = useWorkoutScreen();
  const insets = useSafeAreaInsets();
  if (!workout) {
    return null;
  }
  return (
    <WorkoutControlsContext value={controls}>
      <Page insets={{ ...insets, bottom: 0 }}>
        <WorkoutHeader workout={workout} />
        <View style={styles.body}>
          <ScrollBody {...scrollProps}>
            <SetSelectionContext value={selection}>
              <WorkoutContent workout={workout} />
            </SetSelectionContext>
          </ScrollBody>
          {workout.rest && <RestBar rest={workout.rest} />}
          <DoubleTapGuard key={getLayoutKey(workout)} />
        </View>
      </Page>
      {sheet.value && (
        <RequestedSheet
          key={sheet.key}
          request={sheet.value}
          workout={workout}
          isVisible={sheet.props.isVisible && !hasEnded}
          onClose={sheet.props.onClose}
        />
      )}
    </WorkoutControlsContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
