import type { SeedContext } from './seedContext.ts';

export async function seedDiscovery(_seed: SeedContext): Promise<void> {}
