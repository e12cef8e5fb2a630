import type { CompanionServices } from '../../src/services/companions/CompanionServices';
import { createFakeCompanionServices } from '../../test/fakes/companions/createFakeCompanionServices';
import type { DevContext } from '../DevContext';

export function createDevCompanionServices(_context: DevContext): CompanionServices {
  return createFakeCompanionServices();
}
