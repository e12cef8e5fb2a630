import { activeWorkoutSchema } from '../../domain/workout/activeWorkout';
import { defineDocument } from '../database/document';

const schema = activeWorkoutSchema.nullable();

export const activeSessionDocument = defineDocument('activeSession', schema, null);

/** The last finished workout with its unlogged sets, for set events that arrive after Finish. */
export const finishedWorkoutDocument = defineDocument('finishedWorkout', schema, null);
