import type { SeedContext } from './SeedContext';

export async function seedRequests(_context: SeedContext): Promise<void> {}
