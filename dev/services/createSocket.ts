/** A browser cannot set handshake headers, so `token` goes in a subprotocol. */
export function createSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, ['bearer', token]);
}
