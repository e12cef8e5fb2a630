import { getCatalogMovement } from '../../data/movements/catalog';
import { WEEKDAYS, type Weekday } from '../calendar/localDate';
import type { Goal, Preferences } from '../preferences/preferences';
import { mapGroup, type ExerciseGroup } from './dayGroups';
import type { ExerciseSettings } from './exercise';
import { getDefaultExerciseSettings } from './exerciseDefaults';
import { flattenGroups, type OutlineExercise, type ProgramOutline } from './programOutline';

interface TemplateDay {
  name: string;
  weekday: Weekday;
  /** Catalog movement ids. */
  groups: ExerciseGroup<string>[];
}

export interface ProgramTemplate {
  id: string;
  name: string;
  description: string;
  /** Selects the default settings, which `settingsByMovement` overrides. */
  goal: Goal;
  settingsByMovement?: Record<string, Partial<ExerciseSettings>>;
  days: TemplateDay[];
}

/** The days move to `gymDays` when their counts are equal, and otherwise keep their weekdays. */
export function buildTemplateOutline(
  template: ProgramTemplate,
  { gymDays, units }: Pick<Preferences, 'gymDays' | 'units'>,
): ProgramOutline {
  const orderedGymDays = WEEKDAYS.filter(weekday => gymDays.includes(weekday));
  const weekdays = orderedGymDays.length === template.days.length ? orderedGymDays : [];

  function buildExercise(movementId: string): OutlineExercise {
    return {
      movementId,
      ...getDefaultExerciseSettings(getCatalogMovement(movementId), template.goal, units),
      ...template.settingsByMovement?.[movementId],
    };
  }

  return {
    name: template.name,
    days: template.days.map(({ name, weekday, groups }, index) => ({
      name,
      weekday: weekdays[index] ?? weekday,
      ...flattenGroups(groups.map(group => mapGroup(group, buildExercise))),
    })),
  };
}
