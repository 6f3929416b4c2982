import type { SeedContext } from './SeedContext';

export async function seedDeliveries(_context: SeedContext): Promise<void> {}
