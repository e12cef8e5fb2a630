import type { FakeBaseServices } from '../device/createFakeBaseServices';

export function createFakeSyncServices(_base: FakeBaseServices) {
  return {};
}
