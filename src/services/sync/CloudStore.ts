import type { Bytes } from '../../domain/photos/photoFile';

/** The custom zones of the private database. docs/sync.md lists their records. */
export type CloudZone = 'log' | 'photos' | 'photoTombstones' | 'live';

/** File contents by field name. */
export type CloudAssets = Record<string, Bytes>;

export interface CloudRecord {
  /** ASCII, at most 255 characters, and not encrypted. */
  name: string;
  /** Stored in the record's only encrypted field. */
  payload: string;
}

export interface TaggedRecord extends CloudRecord {
  /** Opaque. It identifies the version that was fetched. */
  changeTag: string;
}

export interface RecordSave extends CloudRecord {
  /** The tag of the version to replace. Omitted for a new record. */
  changeTag?: string;
  assets?: CloudAssets;
}

/** `ifUnchanged` fails with `conflict` unless `changeTag` matches the stored record. */
export type SavePolicy = 'ifUnchanged' | 'overwrite';

export interface ChangePage {
  /** Without assets. Deleted records are not reported. */
  records: CloudRecord[];
  token: string;
  hasMore: boolean;
}

/**
 * The lifter's private iCloud database. Every method rejects with a `CloudError`, and a rejected
 * write may have been applied in whole or in part.
 */
export interface CloudStore {
  isSupported: boolean;
  getAccountId(): Promise<string>;
  /** Returns the function that unsubscribes. */
  subscribeToAccountChanges(listener: () => void): () => void;
  /** Keeps an existing zone. */
  createZone(zone: CloudZone): Promise<void>;
  deleteZone(zone: CloudZone): Promise<void>;
  /** A null `token` starts from the beginning. */
  fetchChanges(zone: CloudZone, token: string | null): Promise<ChangePage>;
  /** Omits the names that have no record. */
  fetchRecords(zone: CloudZone, names: string[]): Promise<TaggedRecord[]>;
  /** Resolves null when the record does not exist. */
  fetchAssets(zone: CloudZone, name: string): Promise<CloudAssets | null>;
  saveRecords(zone: CloudZone, records: RecordSave[], policy: SavePolicy): Promise<void>;
  /** Succeeds when the record does not exist. */
  deleteRecord(zone: CloudZone, name: string): Promise<void>;
}

/** Half of the number of records that CloudKit accepts in one request. */
export const CLOUD_BATCH_SIZE = 200;
