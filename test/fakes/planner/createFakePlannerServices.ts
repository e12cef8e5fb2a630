import type { FakeBaseServices } from '../device/createFakeBaseServices';

export function createFakePlannerServices(_base: FakeBaseServices) {
  return {};
}
