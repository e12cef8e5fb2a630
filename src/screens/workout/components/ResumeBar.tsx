import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { useIsWideLayout } from '../../../components/layout/useIsWideLayout';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { toTimeOfDay } from '../../../domain/calendar/timeOfDay';
import { describeNextSet } from '../../../domain/workout/describeWorkout';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { selectActiveWorkout } from '../../../store/workout/workoutSlice';
import { borderWidths, colors, getTint, iconSizes, sizes, spacing } from '../../../theme';
import { formatClock } from '../../../utils/formatDuration';
import { useIdleEndTime, useRestCountdown } from '../hooks/workoutClocks';
import { ElapsedClock } from './ElapsedClock';

/** Shows a minimised workout above the tabs. It reopens one that was in progress at launch. */
export function ResumeBar(): ReactElement | null {
  const navigation = useNavigation();
  const workout = useAppSelector(selectActiveWorkout);
  const units = useAppSelector(selectUnits);
  const restSec = useRestCountdown(workout?.rest ?? null);
  const idleEndTime = useIdleEndTime(workout);
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.sm + (useIsWideLayout() ? insets.bottom : 0);

  const reopenWorkout = useEffectEvent(() => {
    if (workout) {
      navigation.navigate('Workout');
    }
  });
  useEffect(() => reopenWorkout(), []);

  if (!workout) {
    return null;
  }
  const { name, startedAt } = workout.session;
  const color = restSec > 0 ? colors.restTimer : colors.action;
  const status = restSec > 0 ? `Rest ${formatClock(restSec)}` : 'Live';
  return (
    <AppPressable
      onPress={() => navigation.navigate('Workout')}
      style={[styles.bar, getTint(color), { paddingBottom }]}
    >
      <View style={styles.text}>
        <Overline hasDot color={color} text={`${status} · ${name}`} numberOfLines={1} />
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
