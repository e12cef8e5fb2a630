import { z } from 'zod';
import { timestampSchema } from '../record/storedRecord';

const MAX_AGE_MS = 24 * 60 * 60 * 1000;

export const entitlementSchema = z.object({
  pro: z.boolean(),
  trialEndsAt: timestampSchema.nullable(),
  /** The end of the current or last paid period. */
  expiresAt: timestampSchema.nullable(),
  /** When the app store last confirmed the subscription to our server. */
  lastVerified: timestampSchema,
});

/** The server's verdict on a store receipt. */
export type Entitlement = z.infer<typeof entitlementSchema>;

export type ProStatus = 'none' | 'trial' | 'active' | 'expired';

export function getProStatus(entitlement: Entitlement | null): ProStatus {
  if (!entitlement) {
    return 'none';
  }
  if (!entitlement.pro) {
    return 'expired';
  }
  return entitlement.trialEndsAt === null ? 'active' : 'trial';
}

/** Whether a subscription can have started, renewed or ended since `entitlement` was verified. */
export function isVerificationDue(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.pro) {
    return true;
  }
  return now >= Math.min(entitlement.lastVerified + MAX_AGE_MS, entitlement.expiresAt ?? Infinity);
}
