import { createProviderFormSchema, getProviderName } from '../ownProvider';
import { appendSentence, getRequestTextError } from '../requestText';

const SAVED_BASE_URL = 'https://llm.example/v1';

function parseForm(overrides) {
  const values = { presetId: 'custom', baseUrl: SAVED_BASE_URL, model: 'coach', apiKey: 'key' };
  return createProviderFormSchema(SAVED_BASE_URL).safeParse({ ...values, ...overrides });
}

it.each([
  ['baseUrl', 'http://llm.example/v1'],
  ['baseUrl', 'llm.example/v1'],
  ['baseUrl', 'https://'],
  ['baseUrl', 'https://user:password@llm.example/v1'],
  ['baseUrl', 'https://llm.example/v1?key=1'],
  ['baseUrl', 'https://llm..example/v1'],
  ['baseUrl', 'https://192.0.2.256/v1'],
  ['baseUrl', 'https://192.0.2/v1'],
  ['baseUrl', 'https://llm.example:0/v1'],
  ['baseUrl', 'https://llm.example:65536/v1'],
  ['model', ' '],
  ['apiKey', 'two\nlines'],
  ['apiKey', 'kéy'],
])('refuses %s %j at its field', (field, value) => {
  expect(parseForm({ [field]: value }).error.issues[0].path).toEqual([field]);
});

it.each(['https://llm.example:65535/v1', 'https://192.0.2.7/v1', 'https://server2'])(
  'accepts the endpoint %s',
  baseUrl => {
    expect(parseForm({ baseUrl }).data.baseUrl).toBe(baseUrl);
  },
);

it.each([' HTTPS://llm.example/v1/ ', 'https://llm.example/v1/chat/completions'])(
  'normalizes the endpoint %j',
  baseUrl => {
    expect(parseForm({ baseUrl }).data.baseUrl).toBe(SAVED_BASE_URL);
  },
);

it.each([
  ['https://LLM.example:8443/v1', 'llm.example:8443'],
  ['https://xn--a.example', 'xn--a.example'],
])('names the custom provider at %s by its host', (baseUrl, expected) => {
  expect(getProviderName(parseForm({ baseUrl }).data)).toBe(expected);
});

it.each([
  [SAVED_BASE_URL, true],
  ['https://other.example/v1', false],
])('with an empty key for %s, validity is %s', (baseUrl, expected) => {
  expect(parseForm({ baseUrl, apiKey: '' }).success).toBe(expected);
});

it.each([
  [2000, null],
  [2001, 'Use at most 2,000 characters. This has 2,001.'],
])('for a request of %i characters, the error is %j', (length, expected) => {
  expect(getRequestTextError('x'.repeat(length))).toBe(expected);
});

it.each([
  ['', 'Full body.'],
  ['Three days ', 'Three days. Full body.'],
  ['Three days.', 'Three days. Full body.'],
  ['Full body.', 'Full body.'],
])('appends an example to %j once', (text, expected) => {
  expect(appendSentence(text, 'Full body')).toBe(expected);
});
