import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { Figure } from '../../../components/text/Figure';
import { Overline } from '../../../components/text/Overline';
import type { Rest } from '../../../domain/workout/activeWorkout';
import { getElapsedSec } from '../../../domain/workout/timers';
import { borderWidths, colors, getTint, sizes, spacing } from '../../../theme';
import { formatClock } from '../../../utils/formatDuration';
import { useRemainingRestSec } from '../hooks/workoutClocks';
import { RestButtons } from './RestButtons';

interface RestBarProps {
  rest: Rest;
}

/** Floats over the bottom of the screen while a rest is running. */
export function RestBar({ rest }: RestBarProps): ReactElement | null {
  const remainingSec = useRemainingRestSec(rest);
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  if (remainingSec === 0) {
    return null;
  }
  const totalSec = getElapsedSec(rest.startedAt, rest.endsAt);
  return (
    <View style={styles.bar}>
      <View style={[styles.tint, { paddingBottom: insets.bottom }]}>
        <View style={styles.content}>
          <View style={styles.row}>
            <View accessible role="timer" style={styles.countdown}>
              <Overline icon={Timer} color={colors.restTimer} text="Rest" />
              <Figure
                variant="clock"
                value={formatClock(remainingSec)}
                unit={isNarrow ? undefined : `of ${formatClock(totalSec)}`}
              />
            </View>
            <RestButtons />
          </View>
          <ProgressBar
            progress={remainingSec / totalSec}
            color={colors.restTimer}
            height={sizes.progressLine}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.background },
  tint: { ...getTint(colors.restTimer), borderTopWidth: borderWidths.thin },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.iconGap },
  countdown: { flexGrow: 1 },
});
