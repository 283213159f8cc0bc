/** Opens a WebSocket whose handshake carries `token` as the bearer token. */
export type SocketFactory = (url: string, token: string) => WebSocket;
