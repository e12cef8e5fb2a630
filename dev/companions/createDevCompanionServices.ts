import type { CompanionServices } from '../../src/services/companions/CompanionServices';
import type { DevContext } from '../DevContext';

export function createDevCompanionServices(_context: DevContext): CompanionServices {
  return {};
}
