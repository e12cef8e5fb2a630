import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Card } from '../../../components/cards/Card';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { useServices } from '../../../hooks/useServices';
import { colors, spacing } from '../../../theme';
import { formatClock } from '../../../utils/formatDuration';
import { useElapsedSec } from '../hooks/workoutClocks';

interface RunningStopwatchProps {
  startedAt: number;
  targetSec: number;
  onReset: () => void;
}

export function RunningStopwatch({
  startedAt,
  targetSec,
  onReset,
}: RunningStopwatchProps): ReactElement {
  const { haptics } = useServices();
  const elapsedSec = useElapsedSec(startedAt);
  const isTargetReached = elapsedSec >= targetSec;
  useEffect(() => {
    if (isTargetReached) {
      haptics.play('success');
    }
  }, [isTargetReached, haptics]);

  return (
    <Card variant="well" style={styles.card}>
      <View style={styles.row}>
        <View accessible role="timer" style={styles.time}>
          <Figure
            variant="keypadValue"
            value={formatClock(elapsedSec)}
            unit={`of ${formatClock(targetSec)}`}
          />
          <AppText variant="footnote">
            {isTargetReached ? 'Target reached. ' : ''}Done logs this time.
          </AppText>
        </View>
        <IconButton isLarge icon={RotateCcw} label="Reset stopwatch" onPress={onReset} />
      </View>
      <ProgressBar
        progress={isTargetReached ? 1 : elapsedSec / targetSec}
        color={isTargetReached ? colors.action : colors.textChart}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
});
