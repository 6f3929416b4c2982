import type { SeedContext } from './SeedContext';

export async function seedSalesHistory(_context: SeedContext): Promise<void> {}
