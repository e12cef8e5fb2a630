import { z } from 'zod';
import type { LocalMonth } from '../../domain/calendar/localDate';
import {
  photoSetSchema,
  type PhotoSet,
  type PhotoSetReference,
} from '../../domain/photos/photoSet';
import { defineDocument, type StoredDocument } from '../database/document';

export const PHOTO_SETS_GROUP = 'photoSets';

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const monthSchema = z.array(photoSetSchema);
const indexSchema = z.string().regex(/^(\d{4}-\d\d-\d\d [\w-]+\n)*$/);

export function getPhotoSetsDocument(month: LocalMonth): StoredDocument<PhotoSet[]> {
  return defineDocument(`${PHOTO_SETS_GROUP}:${month}`, monthSchema, []);
}

/** Every set, newest first. It is stored as `date id` lines, which one expression validates. */
export const photoIndexDocument: StoredDocument<PhotoSetReference[]> = {
  key: 'photoIndex',
  defaultValue: [],
  parse: data =>
    indexSchema
      .parse(data)
      .split('\n')
      .slice(0, -1)
      .map(line => ({ date: line.slice(0, DATE_LENGTH), id: line.slice(DATE_LENGTH + 1) })),
  serialize: references => references.map(({ date, id }) => `${date} ${id}\n`).join(''),
};

export const photoSyncDocument = defineDocument(
  'photoSync',
  z.object({ isEnabled: z.boolean(), wasEverEnabled: z.boolean() }),
  { isEnabled: false, wasEverEnabled: false },
);

/** A write-ahead log of the files to delete if the process is killed during a change. */
export const photoCleanupDocument = defineDocument(
  'photoCleanup',
  z
    .discriminatedUnion('scope', [
      z.object({ scope: z.literal('set'), setId: photoSetSchema.shape.id }),
      z.object({ scope: z.literal('all') }),
    ])
    .nullable(),
  null,
);
