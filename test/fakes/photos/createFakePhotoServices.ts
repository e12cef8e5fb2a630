import type { FakeBaseServices } from '../device/createFakeBaseServices';

export function createFakePhotoServices(_base: FakeBaseServices) {
  return {};
}
