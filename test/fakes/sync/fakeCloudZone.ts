import { CloudError } from '../../../src/services/sync/CloudError';
import type {
  ChangePage,
  CloudAssets,
  RecordSave,
  SavePolicy,
  TaggedRecord,
} from '../../../src/services/sync/CloudStore';

/** Plain data, so that the preview can store it. */
export interface FakeZone {
  /** Differs after the zone is deleted and created again, which expires its tokens. */
  id: string;
  /** The record name of each write. A record's `sequence` is the index of its latest write. */
  changeLog: string[];
  /** Set by a key reset. The zone rejects each record request until it is deleted. */
  isKeyReset?: boolean;
  records: Record<string, { payload: string; assets: CloudAssets; sequence: number }>;
}

export function readChangePage(zone: FakeZone, token: string | null, pageSize: number): ChangePage {
  const [zoneId, startSequence] = token ? JSON.parse(token) : [zone.id, 0];
  if (zoneId !== zone.id) {
    throw new CloudError('tokenExpired');
  }
  const endSequence = Math.min(startSequence + pageSize, zone.changeLog.length);
  // As in CloudKit, a page can be short or empty while more follow.
  const records = zone.changeLog.slice(startSequence, endSequence).flatMap((name, index) => {
    const record = zone.records[name];
    return record && record.sequence === startSequence + index
      ? { name, payload: record.payload }
      : [];
  });
  return {
    records,
    token: JSON.stringify([zone.id, endSequence]),
    hasMore: endSequence < zone.changeLog.length,
  };
}

export function readTaggedRecords(zone: FakeZone, names: string[]): TaggedRecord[] {
  return names.flatMap(name => {
    const record = zone.records[name];
    return record
      ? { name, payload: record.payload, changeTag: `${zone.id}/${record.sequence}` }
      : [];
  });
}

/** Returns false on a conflict. */
export function writeRecord(zone: FakeZone, record: RecordSave, policy: SavePolicy): boolean {
  const { name, payload, changeTag, assets = {} } = record;
  if (policy === 'ifUnchanged' && readTaggedRecords(zone, [name])[0]?.changeTag !== changeTag) {
    return false;
  }
  zone.records[name] = { payload, assets, sequence: zone.changeLog.length };
  zone.changeLog.push(name);
  return true;
}
