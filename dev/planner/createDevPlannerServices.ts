import type { PlannerServices } from '../../src/services/planner/PlannerServices';
import type { DevContext } from '../DevContext';

export function createDevPlannerServices(_context: DevContext): PlannerServices {
  return {};
}
