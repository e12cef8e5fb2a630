import type { PhotoServices } from '../../src/services/photos/PhotoServices';
import type { DevContext } from '../DevContext';

export function createDevPhotoServices(_context: DevContext): PhotoServices {
  return {};
}
