import { buildStarterPlan } from '../../data/templates/starterPlan';
import { getWeekday, type LocalDate } from '../../domain/calendar/localDate';
import type { Answers } from '../../domain/onboarding/onboardingDraft';
import { buildPlanOverview, type PlanOverview } from '../../domain/onboarding/planOverview';
import { buildProgramRecords, type ProgramRecords } from '../../domain/program/programOutline';
import { formatRelativeDate } from '../../domain/schedule/formatSchedule';
import { getFirstWorkoutDate, getGymDate } from '../../domain/schedule/gymHours';
import { listMorningBriefs } from '../../domain/schedule/morningBriefs';
import { rescheduleProgram } from '../../domain/schedule/rescheduleProgram';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useServices } from '../../hooks/useServices';
import { selectDeviceSettings } from '../../store/device/deviceSettingsSlice';
import { selectActiveProgram, selectTrainingContext } from '../../store/log/logSelectors';
import { selectPlanAction } from '../../store/onboarding/onboardingSelectors';
import {
  completeOnboarding,
  type CompletionOptions,
} from '../../store/onboarding/onboardingThunks';
import { selectSchedule } from '../../store/schedule/scheduleSelectors';

interface ReadyPageModel {
  /** False when the lifter already has an active program, which is shown instead. */
  isStarterPlan: boolean;
  plan: PlanOverview | null;
  caption: string;
  reminderCaption: string;
  isSaving: boolean;
  finishSetup(options?: CompletionOptions): void;
}

function describeStart(firstDate: LocalDate, today: LocalDate, { gymDays }: Answers): string {
  if (firstDate <= today) {
    return 'Today is a gym day, so workout one is ready when you are.';
  }
  const cause = gymDays.includes(getWeekday(today))
    ? 'It is past your gym hours'
    : 'Today is a rest day';
  return `${cause}, so you start on your next gym day.`;
}

export function useReadyPage(answers: Answers): ReadyPageModel {
  const dispatch = useAppDispatch();
  const { clock, createId } = useServices();
  const today = useCurrentDate();
  const activeProgram = useAppSelector(selectActiveProgram);
  const planAction = useAppSelector(selectPlanAction);
  const { sessions } = useAppSelector(selectSchedule);
  const { exercises, movements } = useAppSelector(selectTrainingContext);
  const { morningTime } = useAppSelector(selectDeviceSettings);
  const { runSave, isSaving } = useSaveAction();

  const now = clock.now();

  function buildPreviewRecords(): ProgramRecords {
    if (!activeProgram) {
      return buildProgramRecords(buildStarterPlan(answers), {
        createId,
        source: 'manual',
        active: true,
        startsOn: getFirstWorkoutDate(answers, now),
      });
    }
    const movedProgram =
      planAction === 'reschedule' ? rescheduleProgram(activeProgram, sessions, answers, now) : null;
    return { program: movedProgram ?? activeProgram, exercises: [...exercises.values()] };
  }

  const records = buildPreviewRecords();
  const plan = buildPlanOverview(records, sessions, movements, getGymDate(answers, now));
  const [firstBrief] = listMorningBriefs(
    { program: records.program, sessions },
    { gymDays: answers.gymDays, morningTime, now },
  );

  return {
    isStarterPlan: !activeProgram,
    plan,
    caption:
      plan && !activeProgram
        ? describeStart(plan.nextWorkout.date, today, answers)
        : 'You already have a plan, so you carry on where you left off.',
    reminderCaption: `${firstBrief ? formatRelativeDate(firstBrief.date, today) : 'Gym days'} at ${morningTime}`,
    isSaving,
    finishSetup: options => runSave(() => dispatch(completeOnboarding(options))),
  };
}
