/** Orders decimal ids, which can exceed the range of a safe integer. */
export function compareIds(firstId: string, secondId: string): number {
  return Number(BigInt(firstId) - BigInt(secondId));
}
