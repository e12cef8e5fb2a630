import type { ReactElement } from 'react';
import { Overline } from '../../../components/text/Overline';
import type { Rest } from '../../../domain/workout/activeWorkout';
import { colors } from '../../../theme';
import { formatClock } from '../../../utils/formatDuration';
import { useRemainingRestSec } from '../hooks/workoutClocks';

interface RestOverlineProps {
  rest: Rest;
  workoutName: string;
}

export function RestOverline({ rest, workoutName }: RestOverlineProps): ReactElement {
  const text = `Rest ${formatClock(useRemainingRestSec(rest))} · ${workoutName}`;
  return <Overline hasDot color={colors.restTimer} text={text} numberOfLines={1} />;
}
