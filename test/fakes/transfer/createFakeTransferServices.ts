import type { FakeBaseServices } from '../device/createFakeBaseServices';

export function createFakeTransferServices(_base: FakeBaseServices) {
  return {};
}
