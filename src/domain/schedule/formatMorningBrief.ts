import { formatCount } from '../../utils/formatNumber';
import { formatTarget } from '../progression/presentation/formatTarget';
import type { TrainingContext } from '../session/plannedExercise';
import type { MorningBrief } from './morningBriefs';
import { listDayTargets } from './workoutTargets';

const LISTED_TARGET_COUNT = 3;

export function formatMorningBrief(
  context: TrainingContext,
  { day, date }: MorningBrief,
): { title: string; body: string } {
  if (!day) {
    return { title: 'Gym day', body: 'Pick a plan, or start an empty workout when you get there.' };
  }
  const targets = listDayTargets(context, day, date);
  const lines = targets
    .slice(0, LISTED_TARGET_COUNT)
    .map(({ name, plan }) => `${name} ${formatTarget(plan)}`);
  if (targets.length > lines.length) {
    lines.push(`and ${formatCount(targets.length - lines.length, 'more exercise')}`);
  }
  return { title: `Today: ${day.name}`, body: lines.join('\n') };
}
