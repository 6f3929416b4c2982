import type { SeedContext } from './SeedContext';

export async function seedBookings(_context: SeedContext): Promise<void> {}
