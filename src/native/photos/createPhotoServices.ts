import type { PhotoServices } from '../../services/photos/PhotoServices';
import type { BaseServices } from '../../services/Services';

export function createPhotoServices(_base: BaseServices): PhotoServices {
  return {};
}
