import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectTodayOverview } from '../../../store/schedule/todaySelectors';
import { StallOffer } from '../../planner/components/StallOffer';
import { ActiveHero } from './ActiveHero';
import { ComebackBanner } from './ComebackBanner';
import { DoneHero } from './DoneHero';
import { MissedWorkoutCard } from './MissedWorkoutCard';
import { NoPlanState } from './NoPlanState';
import { OtherWorkoutRow } from './OtherWorkoutRow';
import { PlannedHero } from './PlannedHero';
import { TargetList } from './TargetList';

interface WorkoutSectionProps {
  today: LocalDate;
}

export function WorkoutSection({ today }: WorkoutSectionProps): ReactElement {
  const isFocused = useIsFocused();
  // Sets that are logged while another screen covers Today do not render it.
  const overview = useAppSelector(
    state => selectTodayOverview(state, today),
    (previous, next) =>
      previous === next ||
      (!isFocused && previous.kind === 'inProgress' && next.kind === 'inProgress'),
  );
  if (overview.kind === 'noPlan') {
    return <NoPlanState completedSession={overview.session} />;
  }
  if (overview.kind === 'inProgress') {
    return (
      <>
        <ActiveHero session={overview.session} />
        <TargetList overview={overview} today={today} />
      </>
    );
  }
  return (
    <>
      {overview.kind === 'done' ? (
        <DoneHero session={overview.session} />
      ) : (
        <PlannedHero overview={overview} today={today} />
      )}
      {overview.kind === 'due' && overview.missedWorkout && !overview.isComeback && (
        <MissedWorkoutCard workout={overview.missedWorkout} />
      )}
      {overview.isComeback && <ComebackBanner />}
      <TargetList overview={overview} today={today} />
      <OtherWorkoutRow dueWorkout={overview.workout.date === today ? overview.workout : null} />
      <StallOffer reasons={overview.targets.map(({ plan }) => plan.target.reason)} />
    </>
  );
}
