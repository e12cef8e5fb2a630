import type { Experience, Goal } from '../preferences/preferences';

export const GOAL_LABELS: Record<Goal, string> = {
  strength: 'Get stronger',
  muscle: 'Build muscle',
  lean: 'Get leaner',
  fitness: 'Stay fit',
};

export const EXPERIENCE_LABELS: Record<Experience, string> = {
  novice: 'Novice',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};
