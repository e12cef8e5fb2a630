import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildProduct } from '../../../../test/builders/foodBuilders';
import { createOpenFoodFactsSearch } from '../openFoodFacts';

const SEARCH_PATH = '/search';
const FALLBACK_PATH = '/cgi/search.pl';
const PRODUCT_PATH = '/api/v3/product/20000011';
const OAT_BAR_RESULT = { status: 'completed', foods: [{ name: 'Oat bar', kcal: 400 }] };

const sendJson = body => response => response.end(JSON.stringify(body));
const sendStatus = status => response => response.writeHead(status).end();
const sendMalformedJson = response => response.end('{"hits": [');
const dropConnection = response => response.destroy();
const sendNothing = () => {};

// The requests go through real sockets.
jest.useRealTimers();

let server;

/** Starts a local server that answers each path in `handlers`, and an adapter that calls it. */
async function startDatabase(handlers, timeoutMs?) {
  const requests = [];
  server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, `http://${request.headers.host}`);
    requests.push({ pathname, query: Object.fromEntries(searchParams), headers: request.headers });
    handlers[pathname](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const { search } = createOpenFoodFactsSearch({
    searchBaseUrl: baseUrl,
    productBaseUrl: baseUrl,
    version: '1.2.3',
    contactAddress: 'team@ironsage.example',
    timeoutMs,
  });
  return { search, requests };
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('returns each usable hit once', async () => {
  const hits = [buildProduct(), buildProduct(), buildProduct({ code: '1', nutriments: {} }), null];
  const { search } = await startDatabase({ [SEARCH_PATH]: sendJson({ hits }) });
  expect(await search('oat')).toMatchObject(OAT_BAR_RESULT);
});

test('identifies the app and limits the fields', async () => {
  const { search, requests } = await startDatabase({ [SEARCH_PATH]: sendJson({ hits: [] }) });
  await search('oat');
  expect(requests).toMatchObject([
    {
      headers: { 'user-agent': 'Ironsage/1.2.3 (team@ironsage.example)' },
      query: { q: 'oat', fields: expect.stringContaining('nutriments') },
    },
  ]);
});

test('sends query syntax as plain words', async () => {
  const { search, requests } = await startDatabase({ [SEARCH_PATH]: sendJson({ hits: [] }) });
  await search('brands:"Crème" OR (2%)&page=9#');
  expect(requests[0].query.q).toBe('brands crème or 2% page 9#');
});

test.each([
  ['a 500', sendStatus(500)],
  ['a 503', sendStatus(503)],
  ['malformed JSON', sendMalformedJson],
  ['a dropped connection', dropConnection],
])('falls back to the legacy search after %s', async (_name, handler) => {
  const { search } = await startDatabase({
    [SEARCH_PATH]: handler,
    [FALLBACK_PATH]: sendJson({ products: [buildProduct()] }),
  });
  expect(await search('oat')).toMatchObject(OAT_BAR_RESULT);
});

test.each([
  ['busy', 'a 503', sendStatus(503)],
  ['failed', 'a 500', sendStatus(500)],
  ['failed', 'malformed JSON', sendMalformedJson],
  ['offline', 'a dropped connection', dropConnection],
])('reports %s when both searches end in %s', async (status, _name, handler) => {
  const { search } = await startDatabase({ [SEARCH_PATH]: handler, [FALLBACK_PATH]: handler });
  expect(await search('oat')).toEqual({ status });
});

test('reports busy after a 429, without a second request', async () => {
  const { search, requests } = await startDatabase({ [SEARCH_PATH]: sendStatus(429) });
  expect(await search('oat')).toEqual({ status: 'busy' });
  expect(requests).toHaveLength(1);
});

test.each([
  ['search', { [SEARCH_PATH]: sendNothing }],
  ['fallback', { [SEARCH_PATH]: sendStatus(502), [FALLBACK_PATH]: sendNothing }],
])('reports a timeout when the %s never answers', async (_name, handlers) => {
  const { search } = await startDatabase(handlers, 200);
  expect(await search('oat')).toEqual({ status: 'timeout' });
});

test.each([
  ['the product', sendJson({ product: buildProduct() }), OAT_BAR_RESULT],
  ['no match after a 404', sendStatus(404), { status: 'completed', foods: [] }],
  ['busy after a 429', sendStatus(429), { status: 'busy' }],
])('a barcode number returns %s', async (_name, handler, expected) => {
  const { search } = await startDatabase({ [PRODUCT_PATH]: handler });
  expect(await search('2000 0011')).toMatchObject(expected);
});
