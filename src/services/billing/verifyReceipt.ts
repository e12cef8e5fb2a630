import { z } from 'zod';
import type { Entitlement } from '../../domain/entitlement/entitlement';
import { getErrorCode, type ApiClient, type ApiSchemas } from '../api/apiClient';
import type { Verification } from './Billing';

const VERIFICATION_TIMEOUT_MS = 20_000;

const timestampSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const responseSchema: z.ZodType<Entitlement> = z
  .object({
    pro: z.boolean(),
    trialEndsAt: timestampSchema.nullable(),
    lastVerified: timestampSchema,
    subscription: z.object({ expiresAt: timestampSchema.nullable() }).nullable(),
  } satisfies Partial<Record<keyof ApiSchemas['Entitlement'], z.ZodType>>)
  .transform(({ subscription, ...fields }) => ({
    ...fields,
    expiresAt: subscription?.expiresAt ?? null,
  }));

export async function verifyReceipt(
  callApi: ApiClient,
  body: ApiSchemas['ReceiptRequest'],
): Promise<Verification> {
  const request = { method: 'PUT' as const, body, timeoutMs: VERIFICATION_TIMEOUT_MS };
  // The call rejects while the keychain, which holds the install token, is locked.
  const response = await callApi('/entitlement', request).catch(() => null);
  const entitlement = responseSchema.safeParse(response?.body).data;
  if (response?.status === 200 && entitlement) {
    return { status: 'verified', entitlement };
  }
  return { status: getErrorCode(response) === 'invalid_receipt' ? 'rejected' : 'unreachable' };
}
