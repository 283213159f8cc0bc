import type { SeedContext } from './seedContext.ts';

export async function seedOrders(_seed: SeedContext): Promise<void> {}
