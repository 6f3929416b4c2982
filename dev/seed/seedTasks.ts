import type { SeedContext } from './SeedContext';

export async function seedTasks(_context: SeedContext): Promise<void> {}
