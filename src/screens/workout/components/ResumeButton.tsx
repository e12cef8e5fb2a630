import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { useIsWideLayout } from '../../../components/layout/useIsWideLayout';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { toTimeOfDay } from '../../../domain/calendar/timeOfDay';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { describeNextSet } from '../../../domain/workout/describeWorkout';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { borderWidths, colors, getTint, iconSizes, sizes, spacing } from '../../../theme';
import { useIdleEndTime, useRunningRest } from '../hooks/workoutClocks';
import { RestOverline } from '../rest/RestOverline';
import { useRestEndAlert } from '../rest/useRestEndAlert';
import { ElapsedClock } from './ElapsedClock';

interface ResumeButtonProps {
  workout: ActiveWorkout;
}

export function ResumeButton({ workout }: ResumeButtonProps): ReactElement {
  const navigation = useNavigation();
  const units = useAppSelector(selectUnits);
  const rest = useRunningRest(workout.rest);
  const idleEndTime = useIdleEndTime(workout);
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.sm + (useIsWideLayout() ? insets.bottom : 0);

  // The tabs stay mounted under every other screen, so this one call covers the whole app.
  useRestEndAlert(workout.rest);

  const { name, startedAt } = workout.session;
  const color = rest ? colors.restTimer : colors.action;
  return (
    <AppPressable
      onPress={() => navigation.navigate('Workout')}
      style={[styles.bar, getTint(color), { paddingBottom }]}
    >
      <View style={styles.text}>
        {rest ? (
          <RestOverline rest={rest} workoutName={name} />
        ) : (
          <Overline hasDot color={color} text={`Live · ${name}`} numberOfLines={1} />
        )}
        <AppText variant="bodyStrong" numberOfLines={1}>
          {idleEndTime === null
            ? describeNextSet(workout, units)
            : `Still training? Last set at ${toTimeOfDay(idleEndTime)}`}
        </AppText>
      </View>
      <ElapsedClock variant="smallFigure" startedAt={startedAt} />
      <View role="img" aria-label="Return to workout">
        <ChevronUp size={iconSizes.button} color={color} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: borderWidths.thin,
  },
  text: { flex: 1 },
});
