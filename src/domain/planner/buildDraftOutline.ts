import type { Movement, MovementRecord } from '../movement/movement';
import type { MovementLibrary } from '../movement/movementLibrary';
import { mapGroup, type ExerciseGroup } from '../program/dayGroups';
import {
  flattenGroups,
  type OutlineExercise,
  type ProgramOutline,
} from '../program/programOutline';
import { createProgramOutlineSchema } from '../program/programValidation';
import type { Unsaved } from '../record/storedRecord';
import type { TrainingContext } from '../session/plannedExercise';
import { defineDraftMovement, findDraftMovement } from './draftMovements';
import type { DraftExercise, PlanDraft } from './planDraft';

interface DraftOutline {
  outline: ProgramOutline;
  /** Custom movements for the names that the library lacks. */
  newMovements: Unsaved<MovementRecord>[];
  /** The library with `newMovements`. */
  library: MovementLibrary;
}

/** A pair takes the position of its earlier member. */
function groupByPairLabel(exercises: DraftExercise[]): ExerciseGroup<DraftExercise>[] {
  return exercises.flatMap((exercise): ExerciseGroup<DraftExercise>[] => {
    if (exercise.pairLabel === null) {
      return [[exercise]];
    }
    const [first, second] = exercises.filter(({ pairLabel }) => pairLabel === exercise.pairLabel);
    return first === exercise && second ? [[first, second]] : [];
  });
}

/** Matches `draft` to the library and validates it as a manual plan. Returns null when it is invalid. */
export function buildDraftOutline(
  draft: PlanDraft,
  { movements, preferences }: TrainingContext,
  plannedMovements: readonly Movement[],
  createId: () => string,
): DraftOutline | null {
  const library = new Map(movements);
  const newMovements: DraftOutline['newMovements'] = [];

  function addMovement(exercise: DraftExercise): Movement {
    const fields = { id: createId(), note: '', isArchived: false };
    const definition = defineDraftMovement(exercise, library);
    const movement = { ...fields, ...definition, isCustom: true };
    newMovements.push({ ...fields, definition });
    library.set(movement.id, movement);
    return movement;
  }

  function buildExercise(exercise: DraftExercise): OutlineExercise {
    const { setCount, repMin, repMax, restSec, unit, startingWeight } = exercise;
    const movement =
      findDraftMovement(exercise, library, plannedMovements) ?? addMovement(exercise);
    // The load type decides whether a weight is lifted, added or assistance.
    const hasStartingWeight = startingWeight !== null && movement.loadType === exercise.loadType;
    return {
      movementId: movement.id,
      setCount,
      repMin,
      repMax,
      restSec,
      startingWeight: hasStartingWeight ? { value: startingWeight, unit } : null,
      increment: { value: exercise.increment, unit },
      unit: unit === preferences.units ? null : unit,
    };
  }

  const days = draft.days.map(({ name, weekday, exercises }) => ({
    name,
    weekday,
    ...flattenGroups(groupByPairLabel(exercises).map(group => mapGroup(group, buildExercise))),
  }));
  const result = createProgramOutlineSchema(library).safeParse({ name: draft.name, days });
  return result.success ? { outline: result.data, newMovements, library } : null;
}
