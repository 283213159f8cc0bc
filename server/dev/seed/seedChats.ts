import type { SeedContext } from './seedContext.ts';

export async function seedChats(_seed: SeedContext): Promise<void> {}
