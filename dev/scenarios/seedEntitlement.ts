import { proIntroShown } from '../../src/store/planner/entitlementSlice';
import type { SeedContext } from './SeedContext';

/** A lifter with this much history saw the Pro intro long ago. The `billing` parameter adds a subscription. */
export async function seedEntitlement({ dispatch }: SeedContext): Promise<void> {
  dispatch(proIntroShown());
}
