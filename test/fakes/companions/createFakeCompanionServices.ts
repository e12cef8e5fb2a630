import type { FakeBaseServices } from '../device/createFakeBaseServices';

export function createFakeCompanionServices(_base: FakeBaseServices) {
  return {};
}
