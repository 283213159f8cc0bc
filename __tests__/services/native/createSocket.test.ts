import { expect, jest, test } from '@jest/globals';
import { createSocket } from '../../../src/services/native/createSocket';

test('the handshake carries the token in the Authorization header', () => {
  const WebSocketMock = jest.fn();
  Object.assign(globalThis, { WebSocket: WebSocketMock });

  createSocket('wss://rehang.example/socket', 'token-1');

  expect(WebSocketMock).toHaveBeenCalledWith(
    'wss://rehang.example/socket',
    null,
    {
      headers: { Authorization: 'Bearer token-1' },
    },
  );
});
