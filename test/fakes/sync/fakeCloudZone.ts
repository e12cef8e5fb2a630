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
  lastSequence: number;
  records: Record<string, { payload: string; assets: CloudAssets; sequence: number }>;
}

export function readChangePage(zone: FakeZone, token: string | null, pageSize: number): ChangePage {
  const [zoneId, sequence] = token ? JSON.parse(token) : [zone.id, 0];
  if (zoneId !== zone.id) {
    throw new CloudError('tokenExpired');
  }
  const changes = Object.entries(zone.records)
    .filter(([, record]) => record.sequence > sequence)
    .sort(([, a], [, b]) => a.sequence - b.sequence);
  const page = changes.slice(0, pageSize);
  return {
    records: page.map(([name, { payload }]) => ({ name, payload })),
    token: JSON.stringify([zone.id, page.at(-1)?.[1].sequence ?? sequence]),
    hasMore: changes.length > pageSize,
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
  zone.lastSequence += 1;
  zone.records[name] = { payload, assets, sequence: zone.lastSequence };
  return true;
}
