import type { PlannerServices } from '../../services/planner/PlannerServices';
import type { BaseServices } from '../../services/Services';

export function createPlannerServices(_base: BaseServices): PlannerServices {
  return {};
}
