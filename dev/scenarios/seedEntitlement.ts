import type { SeedContext } from './SeedContext';

export async function seedEntitlement(_context: SeedContext): Promise<void> {}
