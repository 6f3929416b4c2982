import type { SeedContext } from './SeedContext';

export async function seedChecklists(_context: SeedContext): Promise<void> {}
