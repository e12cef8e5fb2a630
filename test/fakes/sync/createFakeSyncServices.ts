import type { BaseServices } from '../../../src/services/Services';
import { createFakeHealthSource } from '../health/fakeHealthSource';
import { createFakeCloudStore } from './fakeCloudStore';

export function createFakeSyncServices({ connectivity }: Pick<BaseServices, 'connectivity'>) {
  return { cloudStore: createFakeCloudStore(connectivity), healthSource: createFakeHealthSource() };
}
