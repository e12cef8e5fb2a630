import type { SeedContext } from './SeedContext';

export async function seedBodyWeights(_context: SeedContext): Promise<void> {}
