import type { FakeBaseServices } from '../device/createFakeBaseServices';

export function createFakeFoodServices(_base: FakeBaseServices) {
  return {};
}
