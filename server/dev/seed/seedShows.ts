import type { SeedContext } from './seedContext.ts';

export async function seedShows(_seed: SeedContext): Promise<void> {}
