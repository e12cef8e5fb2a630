import { handlePlannerRequest, type PlannerOutcome } from '../../../dev/planner/fakePlannerServer';
import type { HttpRequest, HttpResponse } from '../../../src/services/api/http';
import type { Clock } from '../../../src/services/device/Clock';

/** Delivers every request to the fake planner server in memory, whatever its host. */
export function createFakePlannerNetwork(clock: Clock) {
  const network = {
    requests: [] as HttpRequest[],
    /** Sent, in order, before the fake server's own responses. */
    queuedResponses: [] as Array<HttpResponse | Promise<HttpResponse>>,
    outcome: 'draft' as PlannerOutcome,
    isReachable: true,

    async sendRequest(request: HttpRequest): Promise<HttpResponse | null> {
      network.requests.push(request);
      if (!network.isReachable) {
        return null;
      }
      const { pathname } = new URL(request.url);
      return (
        network.queuedResponses.shift() ??
        handlePlannerRequest(pathname, request.body, network.outcome, clock.now())
      );
    },
  };
  return network;
}
