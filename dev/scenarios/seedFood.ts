import type { SeedContext } from './SeedContext';

export async function seedFood(_context: SeedContext): Promise<void> {}
