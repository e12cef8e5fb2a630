import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Overline } from '../../../components/text/Overline';
import type { LocalDate } from '../../../domain/calendar/localDate';
import {
  describePendingWorkout,
  type PendingOverview,
} from '../../../domain/schedule/describeToday';
import { useStartWorkout } from '../../../hooks/useStartWorkout';
import { colors } from '../../../theme';
import { useSkipWorkout } from '../useSkipWorkout';
import { WorkoutHero } from './WorkoutHero';

interface PlannedHeroProps {
  overview: PendingOverview;
  today: LocalDate;
}

export function PlannedHero({ overview, today }: PlannedHeroProps): ReactElement {
  const { kind, workout, targets } = overview;
  const { overline, startLabel, ...text } = describePendingWorkout(overview, today);
  const { startWorkout, isStarting } = useStartWorkout();
  const skipWorkout = useSkipWorkout();
  return (
    <WorkoutHero
      {...text}
      overline={<Overline text={overline} hasDot={kind === 'due'} />}
      movementIds={targets.map(({ movement }) => movement.id)}
      action={
        <Button
          variant={kind === 'rest' ? 'secondary' : 'primary'}
          icon={Play}
          isIconFilled
          label={startLabel}
          isBusy={isStarting}
          onPress={() => startWorkout({ kind: 'day', programDayId: workout.day.id })}
        />
      }
      secondaryAction={
        kind === 'missed' && (
          <Button
            variant="secondary"
            color={colors.textData}
            label="Skip it"
            onPress={() => skipWorkout(workout)}
          />
        )
      }
    />
  );
}
