import { z } from 'zod';
import type { OwnProvider, ProviderConnection } from '../../domain/planner/ownProvider';
import { COACH_PROMPT, PLAN_OUTPUT_SCHEMA } from '../api/coachPrompt.generated';
import type { HttpRequest } from '../api/http';

const MAX_OUTPUT_TOKENS = 12_000;

interface ProviderProtocol {
  buildRequest(connection: ProviderConnection, userMessage: string): HttpRequest;
  /** Parses a response body to the model's text. It fails on a refusal or a truncated reply. */
  replySchema: z.ZodType<string>;
}

const choiceSchema = z.object({
  finish_reason: z.literal('stop'),
  message: z.object({ content: z.string(), refusal: z.literal('').nullish() }),
});

const chatCompletions: ProviderProtocol = {
  buildRequest: ({ baseUrl, model, apiKey }, userMessage) => ({
    method: 'POST',
    url: `${baseUrl}/chat/completions`,
    headers: { Authorization: `Bearer ${apiKey}` },
    body: {
      model,
      messages: [
        { role: 'system', content: COACH_PROMPT },
        { role: 'user', content: userMessage },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'plan_draft', strict: true, schema: PLAN_OUTPUT_SCHEMA },
      },
      max_completion_tokens: MAX_OUTPUT_TOKENS,
      store: false,
    },
  }),
  replySchema: z
    .object({ choices: z.tuple([choiceSchema], z.unknown()) })
    .transform(({ choices }) => choices[0].message.content),
};

const anthropicMessages: ProviderProtocol = {
  buildRequest: ({ baseUrl, model, apiKey }, userMessage) => ({
    method: 'POST',
    url: `${baseUrl}/messages`,
    headers: { 'x-api-key': apiKey, 'anthropic-version': '2023-06-01' },
    body: {
      model,
      system: COACH_PROMPT,
      messages: [{ role: 'user', content: userMessage }],
      output_config: { format: { type: 'json_schema', schema: PLAN_OUTPUT_SCHEMA } },
      max_tokens: MAX_OUTPUT_TOKENS,
    },
  }),
  replySchema: z
    .object({
      stop_reason: z.literal('end_turn'),
      content: z.array(z.object({ text: z.string().default('') })),
    })
    .transform(({ content }) => content.map(block => block.text).join('')),
};

export function getProtocol({ presetId }: OwnProvider): ProviderProtocol {
  return presetId === 'anthropic' ? anthropicMessages : chatCompletions;
}
