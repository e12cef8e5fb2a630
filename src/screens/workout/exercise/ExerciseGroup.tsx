import type { ReactElement } from 'react';
import { SupersetFrame } from '../../../components/cards/SupersetFrame';
import { AppText } from '../../../components/text/AppText';
import type { SessionExercise } from '../../../domain/session/session';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { describeExercise, describeProgress } from '../../../domain/workout/describeWorkout';
import { getRoundProgress } from '../../../domain/workout/setOrder';
import { formatClock } from '../../../utils/formatDuration';
import { SlideIn } from '../components/SlideIn';
import { ExerciseCard } from './ExerciseCard';
import { PartnerCard } from './PartnerCard';

interface ExerciseGroupProps {
  workout: ActiveWorkout;
  /** One exercise, or the A and B of a superset. */
  group: SessionExercise[];
}

export function ExerciseGroup({ workout, group }: ExerciseGroupProps): ReactElement {
  const { currentExerciseId, skippedExerciseIds } = workout;
  const rest = formatClock(Math.max(...group.map(({ restSec }) => restSec)));
  const [firstExercise, partner] = group;
  if (firstExercise && !partner) {
    const status = skippedExerciseIds.includes(firstExercise.id) ? 'Skipped' : `Rest ${rest}`;
    return (
      <SlideIn from="right">
        <ExerciseCard
          exercise={firstExercise}
          caption={`${describeExercise(firstExercise)} · ${status}`}
        />
      </SlideIn>
    );
  }

  const { roundNumber, roundCount } = getRoundProgress(workout, group);
  const round = (
    <AppText variant="footnoteStrong">
      Round <AppText variant="setValue">{roundNumber}</AppText> of {roundCount}
    </AppText>
  );
  return (
    <SlideIn from="right">
      <SupersetFrame caption={`A, then B, then rest ${rest}`} trailing={roundCount > 0 && round}>
        {group.map((exercise, index) => {
          const Member = exercise.id === currentExerciseId ? ExerciseCard : PartnerCard;
          return (
            <Member
              key={exercise.id}
              exercise={exercise}
              letter={index === 0 ? 'A' : 'B'}
              caption={describeProgress(exercise, skippedExerciseIds.includes(exercise.id))}
            />
          );
        })}
      </SupersetFrame>
    </SlideIn>
  );
}
