import { z } from 'zod';
import { channelStateSchema, INITIAL_CHANNEL_STATE } from '../../domain/sync/syncStatus';
import { defineDocument, type StoredDocument } from '../database/document';
import type { Transaction } from '../database/transaction';

/** The iCloud account that the tokens and pending operations belong to. */
export const syncAccountDocument = defineDocument('syncAccount', z.string().nullable(), null);

export const logSyncStateDocument = defineDocument(
  'syncState:log',
  channelStateSchema.extend({
    token: z.string().nullable(),
    /** Counted since `token` was null. */
    pulledRecordCount: z.int(),
    /** False until this device has pulled the account's whole log once. */
    hasMerged: z.boolean(),
  }),
  { ...INITIAL_CHANNEL_STATE, token: null, pulledRecordCount: 0, hasMerged: false },
);

export const photoSyncStateDocument = defineDocument(
  'syncState:photos',
  channelStateSchema.extend({
    token: z.string().nullable(),
    tombstoneToken: z.string().nullable(),
    /** Identifies the zone that this device joined. Null accepts any. */
    generation: z.string().nullable(),
    showOnTV: z.boolean(),
    isShowOnTVPending: z.boolean(),
  }),
  {
    ...INITIAL_CHANNEL_STATE,
    token: null,
    tombstoneToken: null,
    generation: null,
    showOnTV: false,
    isShowOnTVPending: false,
  },
);

export async function updateDocument<T extends object>(
  transaction: Transaction,
  document: StoredDocument<T>,
  changes: Partial<NoInfer<T>>,
): Promise<void> {
  transaction.write(document, { ...(await transaction.read(document)), ...changes });
}
