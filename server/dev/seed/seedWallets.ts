import type { SeedContext } from './seedContext.ts';

export async function seedWallets(_seed: SeedContext): Promise<void> {}
