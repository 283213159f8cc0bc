import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import { Broadcaster } from '../../../src/services/native/Broadcaster';
import { setAppState } from '../../support/appState';
import {
  createFakePeerConnection,
  mockWhipResponse,
} from '../../support/fakePeerConnection';

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
  RTCView: jest.fn(() => null),
}));

const props = {
  facingMode: 'user',
  isMuted: false,
  target: undefined,
  onConnectionChange: jest.fn(),
  onCaptureError: jest.fn(),
  onFacingModeError: jest.fn(),
};

function mockCapture() {
  const audioTrack = { enabled: true };
  const videoTrack = { applyConstraints: jest.fn(async () => {}) };
  const stream = {
    getTracks: () => [audioTrack, videoTrack],
    getAudioTracks: () => [audioTrack],
    getVideoTracks: () => [videoTrack],
    toURL: () => 'stream-url',
    release: jest.fn(),
  };
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(stream);

  return { stream, audioTrack, videoTrack };
}

async function renderBroadcaster(changes = {}) {
  render(<Broadcaster {...props} {...changes} />);
  await act(async () => {});
}

test('the front camera is previewed as a mirror image', async () => {
  mockCapture();

  await renderBroadcaster();

  expect(jest.mocked(RTCView).mock.lastCall?.[0]).toMatchObject({
    streamURL: 'stream-url',
    mirror: true,
  });
});

test('nothing is sent without a target', async () => {
  mockCapture();

  await renderBroadcaster();

  expect(RTCPeerConnection).not.toHaveBeenCalled();
});

test('both tracks are sent to the target', async () => {
  const { audioTrack, videoTrack } = mockCapture();
  const connection = createFakePeerConnection();
  jest.mocked(RTCPeerConnection).mockImplementation(() => connection);
  mockWhipResponse(201);

  await renderBroadcaster({
    target: { url: 'https://whip.invalid', streamKey: 'key' },
  });

  expect(connection.addTransceiver.mock.calls).toEqual([
    [audioTrack, { direction: 'sendonly' }],
    [videoTrack, { direction: 'sendonly' }],
  ]);
});

test('muting disables the audio track', async () => {
  const { audioTrack } = mockCapture();

  await renderBroadcaster({ isMuted: true });

  expect(audioTrack.enabled).toBe(false);
});

test('flipping switches the camera of the open track', async () => {
  const { videoTrack } = mockCapture();
  await renderBroadcaster();

  screen.rerender(<Broadcaster {...props} facingMode="environment" />);

  expect(videoTrack.applyConstraints).toHaveBeenLastCalledWith(
    expect.objectContaining({ facingMode: 'environment' }),
  );
  expect(mediaDevices.getUserMedia).toHaveBeenCalledTimes(1);
});

test('a failed flip reports the camera that is still open', async () => {
  const { videoTrack } = mockCapture();
  videoTrack.applyConstraints.mockRejectedValue(
    new Error('OverconstrainedError'),
  );
  await renderBroadcaster();

  await act(async () =>
    screen.rerender(<Broadcaster {...props} facingMode="environment" />),
  );

  expect(props.onFacingModeError.mock.calls).toEqual([['user']]);
  expect(props.onCaptureError).not.toHaveBeenCalled();
});

test('the camera stops in the background', async () => {
  const { videoTrack } = mockCapture();
  await renderBroadcaster();

  await setAppState('background');

  expect(videoTrack.enabled).toBe(false);
});

test('the camera restarts on a return from the background', async () => {
  const { videoTrack } = mockCapture();
  await renderBroadcaster();
  await setAppState('background');

  await setAppState('active');

  expect(videoTrack.enabled).toBe(true);
});

test('a camera that opens after unmounting is released', async () => {
  const { stream } = mockCapture();

  render(<Broadcaster {...props} />).unmount();
  await act(async () => {});

  expect(stream.release).toHaveBeenCalled();
});

test('a camera that fails to open calls onCaptureError', async () => {
  jest.mocked(mediaDevices.getUserMedia).mockRejectedValue(new Error('busy'));

  await renderBroadcaster();

  expect(props.onCaptureError).toHaveBeenCalled();
});
