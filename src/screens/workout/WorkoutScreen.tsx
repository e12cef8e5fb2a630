import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '../../components/layout/DoubleTapGuard';
import { Page } from '../../components/layout/Page';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { getLastSetTime } from '../../domain/workout/finishWorkout';
import { sizes, spacing } from '../../theme';
import { EmptyWorkout } from './components/EmptyWorkout';
import { ExerciseGroup } from './components/ExerciseGroup';
import { PreviousSetCard } from './components/PreviousSetCard';
import { RestAlertBanner } from './components/RestAlertBanner';
import { RestBar } from './components/RestBar';
import { UpcomingExercises } from './components/UpcomingExercises';
import { WorkoutHeader } from './components/WorkoutHeader';
import { useWorkoutScreen } from './hooks/useWorkoutScreen';
import { RequestedSheet } from './sheets/RequestedSheet';
import { WorkoutControlsContext } from './WorkoutControls';

export function WorkoutScreen(): ReactElement | null {
  const { workout, hasEnded, group, controls, sheet, scrollProps } = useWorkoutScreen();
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
            <View style={styles.column}>
              <PreviousSetCard workout={workout} group={group} />
              {group.length > 0 ? (
                <>
                  <ExerciseGroup key={group[0]?.id} workout={workout} group={group} />
                  <UpcomingExercises workout={workout} group={group} />
                </>
              ) : (
                <EmptyWorkout />
              )}
              <RestAlertBanner workout={workout} />
            </View>
          </ScrollBody>
          <RestBar rest={workout.rest} />
          <DoubleTapGuard key={getLastSetTime(workout)} />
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
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.gutter,
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.cardGap,
  },
});
