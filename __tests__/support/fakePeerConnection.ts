import { jest } from '@jest/globals';

export function createFakePeerConnection() {
  const listeners: (() => void)[] = [];
  const connection = {
    connectionState: 'new',
    localDescription: { sdp: 'offer sdp' },
    addEventListener: (_type: string, listener: () => void) =>
      listeners.push(listener),
    addTransceiver: jest.fn(),
    setLocalDescription: jest.fn(async () => {}),
    setRemoteDescription: jest.fn(async () => {}),
    close: jest.fn(),
    changeState(state: string) {
      connection.connectionState = state;
      listeners.forEach(listener => listener());
    },
  };

  return connection;
}

export function mockWhipResponse(status: number) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status, text: async () => 'answer sdp' } as Response);
}
