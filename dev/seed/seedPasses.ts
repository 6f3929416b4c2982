import type { SeedContext } from './SeedContext';

export async function seedPasses(_context: SeedContext): Promise<void> {}
