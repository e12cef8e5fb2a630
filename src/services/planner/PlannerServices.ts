import { createApiClient } from '../api/apiClient';
import type { SendRequest } from '../api/http';
import type { Billing } from '../billing/Billing';
import { createBilling } from '../billing/createBilling';
import type { StoreClient } from '../billing/StoreClient';
import type { BaseServices } from '../Services';
import { createHostedPlanner } from './hostedPlanner';
import { createOwnPlanner } from './ownPlanner';
import type { HostedPlanner, OwnPlanner } from './Planner';

export interface PlannerServices {
  billing: Billing;
  hostedPlanner: HostedPlanner;
  ownPlanner: OwnPlanner;
}

export function buildPlannerServices(
  { config, secureStore }: Pick<BaseServices, 'config' | 'secureStore'>,
  storeClient: StoreClient,
  sendRequest: SendRequest,
): PlannerServices {
  const callApi = createApiClient(config.apiBaseUrl, secureStore, sendRequest);
  return {
    billing: createBilling(storeClient, callApi),
    hostedPlanner: createHostedPlanner(callApi),
    ownPlanner: createOwnPlanner(sendRequest),
  };
}
