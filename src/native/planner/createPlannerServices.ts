import { sendAxiosRequest } from '../../services/api/sendAxiosRequest';
import { buildPlannerServices, type PlannerServices } from '../../services/planner/PlannerServices';
import type { BaseServices } from '../../services/Services';
import { deviceStoreClient } from './storeClient';

export function createPlannerServices(base: BaseServices): PlannerServices {
  return buildPlannerServices(base, deviceStoreClient, sendAxiosRequest);
}
