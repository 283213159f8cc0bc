export function useChatSync(): void {}
