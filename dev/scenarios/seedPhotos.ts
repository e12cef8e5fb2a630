import type { SeedContext } from './SeedContext';

export async function seedPhotos(_context: SeedContext): Promise<void> {}
