import type { CompanionServices } from '../../services/companions/CompanionServices';
import type { BaseServices } from '../../services/Services';

export function createCompanionServices(_base: BaseServices): CompanionServices {
  return {};
}
