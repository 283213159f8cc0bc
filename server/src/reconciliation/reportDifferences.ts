import type { ReconciliationContext } from './check.ts';
import { findDifferences } from './findDifferences.ts';

/** Prints the differences, and returns the command's exit code. */
export async function reportDifferences(
  context: ReconciliationContext,
): Promise<number> {
  const differences = await findDifferences(context);

  for (const difference of differences) {
    console.log(difference);
  }

  console.log(`Differences found: ${differences.length}`);
  return differences.length === 0 ? 0 : 1;
}
