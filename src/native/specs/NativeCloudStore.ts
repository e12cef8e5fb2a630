import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type ChangedRecord = { name: string; payload: string };
export type FetchedRecord = { name: string; payload: string; changeTag: string };
export type ZoneChanges = { records: ChangedRecord[]; token: string; hasMore: boolean };

/** A rejection has a `CloudErrorCode` as its `code`, and may have `userInfo.retryAfterSeconds`. */
export interface Spec extends TurboModule {
  getAccountId(): Promise<string>;
  createZone(zone: string): Promise<void>;
  deleteZone(zone: string): Promise<void>;
  fetchChanges(zone: string, token: string | null): Promise<ZoneChanges>;
  fetchRecords(zone: string, names: string[]): Promise<FetchedRecord[]>;
  /** Resolves base64 by field name. */
  fetchAssets(zone: string, name: string): Promise<{ [field: string]: string } | null>;
  /** `recordsJson` is an array of `{ name, payload, changeTag?, assets }` with base64 assets. */
  saveRecords(zone: string, recordsJson: string, overwrite: boolean): Promise<void>;
  deleteRecord(zone: string, name: string): Promise<void>;
  /** Starts `onAccountChanged`. */
  observeAccount(): void;
  readonly onAccountChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('CloudStore');
