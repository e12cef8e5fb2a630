import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectTodayOverview } from '../../../store/schedule/todaySelectors';
import { StallOffer } from '../../planner/components/StallOffer';
import { useGymDate } from '../useGymDate';
import { ActiveHero } from './ActiveHero';
import { ComebackBanner } from './ComebackBanner';
import { DoneHero } from './DoneHero';
import { NoPlanState } from './NoPlanState';
import { OtherWorkoutRow } from './OtherWorkoutRow';
import { PendingWorkoutCard } from './PendingWorkoutCard';
import { PlannedHero } from './PlannedHero';
import { TargetList } from './TargetList';

interface WorkoutSectionProps {
  today: LocalDate;
}

export function WorkoutSection({ today }: WorkoutSectionProps): ReactElement {
  const isFocused = useIsFocused();
  const gymDate = useGymDate();
  // Sets that are logged while another screen covers Today do not render it.
  const overview = useAppSelector(
    state => selectTodayOverview(state, today, gymDate),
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
        <ActiveHero session={overview.session} today={today} />
        <TargetList overview={overview} today={today} />
      </>
    );
  }
  const { workout, targets, comebackPhase } = overview;
  return (
    <>
      {overview.kind === 'done' ? (
        <DoneHero session={overview.session} />
      ) : (
        <PlannedHero overview={overview} today={today} />
      )}
      {overview.kind === 'due' && overview.missedWorkout && comebackPhase !== 'afterBreak' && (
        <PendingWorkoutCard workout={overview.missedWorkout} today={today} />
      )}
      {overview.kind === 'done' && workout.date === today && (
        <PendingWorkoutCard workout={workout} today={today} />
      )}
      {comebackPhase && <ComebackBanner phase={comebackPhase} targets={targets} />}
      <TargetList overview={overview} today={today} />
      <StallOffer reasons={targets.map(({ plan }) => plan.target.reason)} />
      <OtherWorkoutRow dueWorkout={overview.kind === 'due' ? workout : null} />
    </>
  );
}
