export function useOrderSync(): void {}
