import type { SeedContext } from './SeedContext';

export async function seedQueue(_context: SeedContext): Promise<void> {}
