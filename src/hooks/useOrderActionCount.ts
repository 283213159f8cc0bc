export function useOrderActionCount(): number {
  return 0;
}
