export function createSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
