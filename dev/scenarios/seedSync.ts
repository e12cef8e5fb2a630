import type { SeedContext } from './SeedContext';

export async function seedSync(_context: SeedContext): Promise<void> {}
