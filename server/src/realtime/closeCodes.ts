export const CLOSE_CODES = {
  internalError: 1011,
  /** Events may have been lost: the client reconnects and catches up. */
  resynchronize: 1012,
  /** React Native does not expose the handshake's status, so 401 travels here. */
  unauthenticated: 4401,
  rateLimited: 4429,
} as const;
