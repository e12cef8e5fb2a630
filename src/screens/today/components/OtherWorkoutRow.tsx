import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { MenuSheet, type MenuAction } from '../../../components/sheets/MenuSheet';
import { formatWeekday } from '../../../domain/calendar/formatDate';
import type { PlannedWorkout } from '../../../domain/schedule/plannedWorkouts';
import { listTrainingDays } from '../../../domain/schedule/trainingDays';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStartWorkout } from '../../../hooks/useStartWorkout';
import { selectActiveProgram } from '../../../store/log/logSelectors';
import { colors } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { useSkipWorkout } from '../useSkipWorkout';

interface OtherWorkoutRowProps {
  /** Today's pending workout, which the menu offers to skip. */
  dueWorkout: PlannedWorkout | null;
}

export function OtherWorkoutRow({ dueWorkout }: OtherWorkoutRowProps): ReactElement {
  const program = useAppSelector(selectActiveProgram);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { startWorkout } = useStartWorkout();
  const skipWorkout = useSkipWorkout();

  const actions: MenuAction[] = [
    ...listTrainingDays(program?.days ?? []).map(({ id, name, weekday, exerciseIds }) => ({
      icon: Dumbbell,
      label: name,
      caption: `${formatWeekday(weekday, 'weekday')} · ${formatCount(exerciseIds.length, 'exercise')}`,
      onPress: () => startWorkout({ kind: 'day', programDayId: id }),
    })),
    {
      icon: Plus,
      label: 'Empty workout',
      caption: 'Add exercises as you go',
      onPress: () => startWorkout({ kind: 'empty' }),
    },
  ];
  if (dueWorkout) {
    actions.push({
      icon: SkipForward,
      label: 'Skip today',
      caption: 'Carry on with your next workout',
      onPress: () => skipWorkout(dueWorkout),
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Shuffle}
          iconColor={colors.textChart}
          label="Do another workout"
          caption="Any day, or an empty one"
          onPress={() => setIsMenuVisible(true)}
        />
      </ListGroup>
      <MenuSheet
        isVisible={isMenuVisible}
        overline={program?.name}
        title="Pick a workout"
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
