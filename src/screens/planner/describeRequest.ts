import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { formatDate, formatWeekday } from '../../domain/calendar/formatDate';
import { FREE_WORKOUT_LIMIT } from '../../domain/entitlement/freeWorkouts';
import { formatEquipmentSet } from '../../domain/movement/movementLabels';
import type { ContextPart } from '../../domain/planner/contextParts';
import { EXPERIENCE_LABELS, GOAL_LABELS } from '../../domain/program/trainingLabels';
import type { ApiSchemas } from '../../services/api/apiClient';
import type { PlanRequest } from '../../services/planner/Planner';
import { formatCount } from '../../utils/formatNumber';

export interface RequestRow {
  label: string;
  icon: LucideIcon;
  /** Absent when the request lacks this part. */
  value?: string | null;
  /** Absent for a row that is always sent. */
  part?: ContextPart;
}

function describeLifts(lifts: ApiSchemas['Lift'][]): string {
  const [firstDate] = lifts.flatMap(lift => lift.recentResults.map(({ date }) => date)).sort();
  const count = lifts.length === 0 ? 'None yet' : formatCount(lifts.length, 'lift');
  return firstDate ? `${count} · sets since ${formatDate(firstDate, 'short')}` : count;
}

function describeWeekdays(weekdays: number[]): string {
  return weekdays.map(weekday => formatWeekday(weekday, 'shortWeekday')).join(' · ') || 'None';
}

function listPlanRows({ name, days, stalls, missedDays }: ApiSchemas['CurrentPlan']): RequestRow[] {
  const setbacks = [
    formatCount(stalls.length, 'stall'),
    formatCount(missedDays.length, 'missed day'),
  ];
  return [
    { label: 'Setbacks', icon: TrendingDown, part: 'setbacks', value: setbacks.join(' · ') },
    { label: 'Plan', icon: ClipboardList, value: `${name} · ${formatCount(days.length, 'day')}` },
  ];
}

function describeBasics(request: PlanRequest): string {
  const { unit } = request.body.context;
  if (request.provider === 'own') {
    return unit;
  }
  const count = request.body.freeWorkoutsUsed;
  return `${unit} · ${count < FREE_WORKOUT_LIMIT ? formatCount(count, 'workout') : `${count}+ workouts`} done`;
}

/** Summarizes the body of `request`, and nothing else. */
export function listRequestRows(request: PlanRequest): RequestRow[] {
  const { profile, schedule, equipment, lifts, currentPlan } = request.body.context;
  const goal = profile && `${GOAL_LABELS[profile.goal]} · ${EXPERIENCE_LABELS[profile.experience]}`;
  return [
    { label: 'Goal', icon: Target, part: 'profile', value: goal },
    {
      label: 'Gym days',
      icon: CalendarDays,
      part: 'schedule',
      value: schedule && describeWeekdays(schedule.weekdays),
    },
    {
      label: 'Equipment',
      icon: Dumbbell,
      part: 'equipment',
      value: equipment && formatEquipmentSet(equipment),
    },
    { label: 'Lifts', icon: TrendingUp, part: 'lifts', value: lifts && describeLifts(lifts) },
    ...(currentPlan ? listPlanRows(currentPlan) : []),
    { label: 'Basics', icon: Scale, value: describeBasics(request) },
  ];
}

/** Splits the body's JSON before each section, movement and result. Joined, the blocks are the text that is sent. */
export function listBodyBlocks({ body }: PlanRequest): string[] {
  return JSON.stringify(body).split(
    /(?=\{"(?:movementName|weekday|date)":|"(?:context|profile|schedule|lifts|currentPlan|stalls|missedDays|freeWorkoutsUsed)":|"equipment":\[)/,
  );
}
