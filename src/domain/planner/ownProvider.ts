import { z } from 'zod';
import { getUrlHost } from './transmission';

const MAX_FIELD_LENGTH = 500;
const MAX_PORT = 65_535;

/** No credentials, query or fragment, so that URL parsers cannot disagree about the host. */
const HTTPS_BASE_URL_PATTERN = /^https:\/\/([a-z\d.-]*[a-z\d])(?::([1-9]\d*))?(?:\/[\w.~%/-]*)?$/i;
const NUMERIC_LAST_LABEL_PATTERN = /(^|\.)\d+$/;

export const PROVIDER_PRESETS = {
  openai: { label: 'OpenAI', baseUrl: 'https://api.openai.com/v1', model: 'gpt-5-mini' },
  anthropic: {
    label: 'Anthropic',
    baseUrl: 'https://api.anthropic.com/v1',
    model: 'claude-sonnet-4-6',
  },
  openRouter: {
    label: 'OpenRouter',
    baseUrl: 'https://openrouter.ai/api/v1',
    model: 'openai/gpt-5-mini',
  },
  custom: { label: 'Custom', baseUrl: '', model: '' },
};

export const presetIdSchema = z.enum(['openai', 'anthropic', 'openRouter', 'custom']);
export type PresetId = z.infer<typeof presetIdSchema>;

function createFieldSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_FIELD_LENGTH, { error: `Use at most ${MAX_FIELD_LENGTH} characters.`, abort: true });
}

/** React Native's `URL` validates neither a host nor a port, so this does not use it. */
function isHttpsBaseUrl(url: string): boolean {
  const [, host = '', port = '443'] = HTTPS_BASE_URL_PATTERN.exec(url) ?? [];
  const hostPattern = NUMERIC_LAST_LABEL_PATTERN.test(host) ? z.regexes.ipv4 : z.regexes.hostname;
  return hostPattern.test(host) && Number(port) <= MAX_PORT;
}

export const ownProviderSchema = z.object({
  presetId: presetIdSchema,
  baseUrl: createFieldSchema('Enter your provider’s address.')
    .regex(/^https:/i, 'Use an https:// address. Plain HTTP would expose your key.')
    .refine(isHttpsBaseUrl, 'Enter an address like https://example.com/v1.')
    .overwrite(url => url.replace(/(\/chat\/completions)?\/*$/, '').replace(/^https/i, 'https')),
  model: createFieldSchema('Enter a model name.'),
});

/** The lifter's model provider. Its key is in the keychain. */
export type OwnProvider = z.infer<typeof ownProviderSchema>;

/** Printable ASCII, because the key is sent in an HTTP header. */
const apiKeySchema = createFieldSchema('Enter your API key.').regex(
  /^[!-~]*$/,
  'A key has no spaces or special letters. Copy it again.',
);

export type ProviderConnection = OwnProvider & { apiKey: string };

/** An empty `apiKey` keeps the saved key, which is allowed only for the endpoint `savedBaseUrl`. */
export function createProviderFormSchema(
  savedBaseUrl: string | undefined,
): z.ZodType<ProviderConnection, ProviderConnection> {
  return ownProviderSchema
    .extend({ apiKey: z.string().trim() })
    .superRefine(({ baseUrl, apiKey }, context) => {
      const message = apiKeySchema.safeParse(apiKey).error?.issues[0]?.message;
      if (message && (apiKey !== '' || baseUrl !== savedBaseUrl)) {
        context.addIssue({ code: 'custom', path: ['apiKey'], message });
      }
    });
}

export function getProviderName({ presetId, baseUrl }: OwnProvider): string {
  return presetId === 'custom' ? getUrlHost(baseUrl) : PROVIDER_PRESETS[presetId].label;
}
