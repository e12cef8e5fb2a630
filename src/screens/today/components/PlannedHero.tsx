import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Overline } from '../../../components/text/Overline';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { formatRelativeDate } from '../../../domain/schedule/formatSchedule';
import type { PlannedOverview } from '../../../domain/schedule/todayOverview';
import { countIncreases } from '../../../domain/schedule/workoutTargets';
import { useStartWorkout } from '../../../hooks/useStartWorkout';
import { colors } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { useSkipWorkout } from '../useSkipWorkout';
import { WorkoutHero } from './WorkoutHero';

interface PlannedHeroProps {
  overview: Exclude<PlannedOverview, { kind: 'done' }>;
  today: LocalDate;
}

interface HeroText {
  overline: string;
  title: string;
  caption: string;
  highlight: string | undefined;
  startLabel: string;
}

function describeIncreases({ targets }: PlannedOverview, suffix: string): string | undefined {
  const count = countIncreases(targets);
  return count > 0 ? `${formatCount(count, 'target goes', 'targets go')} up${suffix}` : undefined;
}

function getHeroText({ overview, today }: PlannedHeroProps): HeroText {
  const { day, date } = overview.workout;
  const text = {
    title: day.name,
    caption: `${formatCount(overview.targets.length, 'exercise')} · ${overview.estimatedMinutes} min`,
    highlight: describeIncreases(overview, ' today'),
  };
  switch (overview.kind) {
    case 'due':
      return { ...text, overline: 'Up next', startLabel: 'Start' };
    case 'missed':
      return {
        ...text,
        overline: `Missed ${formatDate(date, 'weekday')}`,
        startLabel: 'Do it today',
      };
    case 'notStarted':
      return {
        ...text,
        overline: 'Workout one',
        highlight: formatDate(date, 'long'),
        startLabel: 'Start now',
      };
    case 'rest':
      return {
        overline: 'Recover',
        title: 'Rest day',
        caption: `${formatRelativeDate(date, today)}: ${day.name}`,
        highlight: describeIncreases(overview, ''),
        startLabel: 'Start early',
      };
  }
}

export function PlannedHero(props: PlannedHeroProps): ReactElement {
  const { kind, workout, targets } = props.overview;
  const { overline, startLabel, ...text } = getHeroText(props);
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
