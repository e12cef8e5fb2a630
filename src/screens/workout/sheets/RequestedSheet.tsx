import type { ReactElement } from 'react';
import { hasDoneSet } from '../../../domain/statistics/movementHistory';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import type { SheetVisibility } from '../../../hooks/useSheet';
import type { SheetRequest } from '../WorkoutControls';
import { DiscardSheet } from './DiscardSheet';
import { EditSetSheet } from './EditSetSheet';
import { ExerciseMenuSheet } from './ExerciseMenuSheet';
import { ExercisePickerSheet } from './ExercisePickerSheet';
import { ExerciseReasonSheet } from './ExerciseReasonSheet';
import { FinishSheet } from './FinishSheet';
import { FirstWeightSheet } from './FirstWeightSheet';
import { OverviewSheet } from './OverviewSheet';
import { PinnedNoteSheet } from './PinnedNoteSheet';
import { RestLengthSheet } from './RestLengthSheet';
import { WorkoutNoteSheet } from './WorkoutNoteSheet';

interface RequestedSheetProps extends SheetVisibility {
  request: SheetRequest;
  workout: ActiveWorkout;
}

export function RequestedSheet({ request, workout, ...props }: RequestedSheetProps): ReactElement {
  switch (request.name) {
    case 'editSet':
      return <EditSetSheet entry={request.entry} {...props} />;
    case 'firstWeight':
      return <FirstWeightSheet entry={request.entry} {...props} />;
    case 'exerciseMenu':
      return <ExerciseMenuSheet exercise={request.exercise} {...props} />;
    case 'reason':
      return (
        <ExerciseReasonSheet exercise={request.exercise} date={workout.session.date} {...props} />
      );
    case 'restLength':
      return <RestLengthSheet exercise={request.exercise} {...props} />;
    case 'pinnedNote':
      return <PinnedNoteSheet exercise={request.exercise} {...props} />;
    case 'swap':
      return <ExercisePickerSheet replacedExercise={request.exercise} {...props} />;
    case 'addExercise':
      return <ExercisePickerSheet {...props} />;
    case 'overview':
      return <OverviewSheet workout={workout} {...props} />;
    case 'workoutNote':
      return <WorkoutNoteSheet note={workout.session.note} {...props} />;
    case 'finish':
    case 'discard': {
      const canFinish = request.name === 'finish' && workout.session.exercises.some(hasDoneSet);
      return canFinish ? (
        <FinishSheet workout={workout} {...props} />
      ) : (
        <DiscardSheet session={workout.session} {...props} />
      );
    }
  }
}
