import { orderBy } from 'es-toolkit';
import { getMonth } from '../../domain/calendar/localDate';
import type { PhotoSet, PhotoSetReference } from '../../domain/photos/photoSet';
import { filterKeySuffixes, type DocumentReader, type StoredDocument } from '../database/document';
import { isDamagedValueError } from '../database/storageErrors';
import type { Transaction } from '../database/transaction';
import { getPhotoSetsDocument, PHOTO_SETS_GROUP, photoIndexDocument } from './photoDocuments';

function buildIndex(sets: PhotoSetReference[]): PhotoSetReference[] {
  return orderBy(sets, ['date', 'id'], ['desc', 'desc']).map(({ id, date }) => ({ id, date }));
}

async function listMonthDocuments(
  reader: DocumentReader,
): Promise<Array<StoredDocument<PhotoSet[]>>> {
  return filterKeySuffixes(await reader.listKeys(), PHOTO_SETS_GROUP).map(getPhotoSetsDocument);
}

export async function readAllPhotoSets(reader: DocumentReader): Promise<PhotoSet[]> {
  const documents = await listMonthDocuments(reader);
  return (await Promise.all(documents.map(document => reader.read(document)))).flat();
}

/** Lists every set, newest first. A damaged index is rebuilt from the sets. */
export async function readPhotoIndex(reader: DocumentReader): Promise<PhotoSetReference[]> {
  try {
    return await reader.read(photoIndexDocument);
  } catch (error) {
    if (!isDamagedValueError(error)) {
      throw error;
    }
    return buildIndex(await readAllPhotoSets(reader));
  }
}

export async function readPhotoSet(
  reader: DocumentReader,
  { id, date }: PhotoSetReference,
): Promise<PhotoSet | null> {
  const sets = await reader.read(getPhotoSetsDocument(getMonth(date)));
  return sets.find(set => set.id === id) ?? null;
}

export async function findPhotoSet(
  reader: DocumentReader,
  setId: string,
): Promise<PhotoSet | null> {
  const reference = (await readPhotoIndex(reader)).find(({ id }) => id === setId);
  return reference ? readPhotoSet(reader, reference) : null;
}

async function replacePhotoSet(
  transaction: Transaction,
  reference: PhotoSetReference,
  replacements: PhotoSet[],
): Promise<void> {
  const document = getPhotoSetsDocument(getMonth(reference.date));
  const sets = (await transaction.read(document)).filter(({ id }) => id !== reference.id);
  const index = (await readPhotoIndex(transaction)).filter(({ id }) => id !== reference.id);
  transaction.write(document, [...sets, ...replacements]);
  transaction.write(photoIndexDocument, buildIndex([...index, ...replacements]));
}

export function writePhotoSet(transaction: Transaction, set: PhotoSet): Promise<void> {
  return replacePhotoSet(transaction, set, [set]);
}

export function removePhotoSet(transaction: Transaction, set: PhotoSetReference): Promise<void> {
  return replacePhotoSet(transaction, set, []);
}

export async function removeAllPhotoSets(transaction: Transaction): Promise<void> {
  for (const document of await listMonthDocuments(transaction)) {
    transaction.write(document, []);
  }
  transaction.write(photoIndexDocument, []);
}
