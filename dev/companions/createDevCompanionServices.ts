import type { CompanionServices } from '../../src/services/companions/CompanionServices';
import { createFakeCompanionServices } from '../../test/fakes/companions/createFakeCompanionServices';

export function createDevCompanionServices(): CompanionServices {
  return createFakeCompanionServices();
}
