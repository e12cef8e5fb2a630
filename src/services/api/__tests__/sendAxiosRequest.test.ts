import { once } from 'node:events';
import { createServer } from 'node:http';
import { sendAxiosRequest } from '../sendAxiosRequest';

// The requests go through real sockets.
jest.useRealTimers();

let server;

async function sendToServer(handleRequest, options = {}) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return sendAxiosRequest({ method: 'POST', url, headers: {}, body: { text: 'é' }, ...options });
}

afterEach(() => server.close().closeAllConnections());

it('resolves an error status with its body and Retry-After', async () => {
  const response = await sendToServer((request, reply) =>
    request.pipe(reply.writeHead(409, { 'Retry-After': '3' })),
  );

  expect(response).toEqual({ status: 409, body: { text: 'é' }, retryAfterSec: 3 });
});

it.each([
  ['the connection drops', request => request.destroy(), {}],
  ['the timeout passes', () => {}, { timeoutMs: 20 }],
  ['the signal aborts', () => {}, { signal: AbortSignal.abort() }],
])('resolves null when %s', async (_name, handleRequest, options) => {
  expect(await sendToServer(handleRequest, options)).toBeNull();
});
