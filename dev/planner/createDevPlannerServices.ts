import { z } from 'zod';
import type { SendRequest } from '../../src/services/api/http';
import { sendAxiosRequest } from '../../src/services/api/sendAxiosRequest';
import {
  buildPlannerServices,
  type PlannerServices,
} from '../../src/services/planner/PlannerServices';
import { createFakePlannerNetwork } from '../../test/fakes/planner/fakePlannerNetwork';
import type { DevContext } from '../DevContext';
import { createDevStoreClient } from './createDevStoreClient';
import { PLANNER_OUTCOMES } from './fakePlannerServer';

/** Only requests to the local Ironsage server use the network, and only without a `planner` parameter. */
function createRequestSender({ base, parameters }: DevContext): SendRequest {
  const fakeNetwork = createFakePlannerNetwork(base.clock);
  fakeNetwork.outcome = z.enum(PLANNER_OUTCOMES).default('draft').parse(parameters.planner);
  base.connectivity.subscribe(isOnline => {
    fakeNetwork.isReachable = isOnline;
  });

  return async request => {
    const { origin, pathname } = new URL(request.url);
    const isVerification = pathname === '/entitlement';
    if (isVerification && parameters.billing === 'unreachable') {
      return null;
    }
    if (parameters.planner || origin !== base.config.apiBaseUrl) {
      return fakeNetwork.sendRequest(request);
    }
    const response = await sendAxiosRequest(request);
    // Purchases also work in a preview that runs without the server.
    return !response && isVerification ? fakeNetwork.sendRequest(request) : response;
  };
}

export function createDevPlannerServices(context: DevContext): PlannerServices {
  return buildPlannerServices(
    context.base,
    createDevStoreClient(context),
    createRequestSender(context),
  );
}
