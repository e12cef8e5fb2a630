import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { buildErrorResponse, handlePlannerRequest, type PlannerOutcome } from './fakePlannerServer';

/** Serves the fake planner server on loopback. `port` 0 takes a free port. */
export async function listenFakePlanner(
  port: number,
  outcome: PlannerOutcome,
): Promise<{ url: string; close(): void }> {
  const server = createServer(async (request, response) => {
    const { status, body } = await json(request)
      .then(requestBody =>
        handlePlannerRequest(request.url ?? '', requestBody, outcome, Date.now()),
      )
      .catch(() => buildErrorResponse(400, 'bad_request'));
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
