import type { SeedContext } from './SeedContext';

export async function seedTime(_context: SeedContext): Promise<void> {}
