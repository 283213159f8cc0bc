import type { SeedContext } from './seedContext.ts';

export async function seedModeration(_seed: SeedContext): Promise<void> {}
