import { buildStarterPlan } from '../../data/templates/starterPlan';
import type { Answers } from '../../domain/onboarding/onboardingDraft';
import { findActiveProgram } from '../../domain/program/program';
import { getFirstWorkoutDate } from '../../domain/schedule/gymHours';
import { rescheduleProgram } from '../../domain/schedule/rescheduleProgram';
import { saveProgramOutline } from '../../storage/plan/programRepository';
import { collections } from '../../storage/records/collections';
import { savePreferences } from '../../storage/records/preferencesRepository';
import { readRecords } from '../../storage/records/readRecords';
import { saveRecords } from '../../storage/records/writeRecords';
import { selectPreferences } from '../log/logSelectors';
import { selectSchedule } from '../schedule/scheduleSelectors';
import type { AppThunk } from '../types';

/**
 * `reschedule` moves the active program onto the gym days. `create` activates a new starter plan
 * and keeps the earlier program as an inactive one.
 */
export type PlanAction = 'keep' | 'reschedule' | 'create';

/** Saves `changes` to the preferences and applies `planAction`, in one transaction. */
export function saveAnswers(changes: Partial<Answers>, planAction: PlanAction): AppThunk {
  return (_dispatch, getState, { database, services }) =>
    database.transact(async transaction => {
      const answers = { ...selectPreferences(getState()), ...changes };
      await savePreferences(transaction, changes);
      if (planAction === 'create') {
        await saveProgramOutline(transaction, buildStarterPlan(answers), {
          createId: services.createId,
          source: 'manual',
          active: true,
          startsOn: getFirstWorkoutDate(answers, transaction.now),
        });
      } else if (planAction === 'reschedule') {
        const program = findActiveProgram(await readRecords(transaction, collections.programs));
        const { sessions } = selectSchedule(getState());
        const movedProgram =
          program && rescheduleProgram(program, sessions, answers, transaction.now);
        if (movedProgram) {
          await saveRecords(transaction, collections.programs, [movedProgram]);
        }
      }
    });
}
