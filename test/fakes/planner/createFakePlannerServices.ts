import { buildPlannerServices } from '../../../src/services/planner/PlannerServices';
import type { FakeBaseServices } from '../device/createFakeBaseServices';
import { createFakePlannerNetwork } from './fakePlannerNetwork';
import { createFakeStoreClient } from './fakeStoreClient';

export function createFakePlannerServices(base: FakeBaseServices) {
  const storeClient = createFakeStoreClient();
  const plannerNetwork = createFakePlannerNetwork(base.clock);
  return {
    ...buildPlannerServices(base, storeClient, plannerNetwork.sendRequest),
    storeClient,
    plannerNetwork,
  };
}
