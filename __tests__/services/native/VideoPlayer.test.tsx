import { readFileSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import Video from 'react-native-video';
import { VideoPlayer } from '../../../src/services/native/VideoPlayer';

jest.mock('react-native-video', () => jest.fn());

const url = 'https://hls.invalid/live/1/index.m3u8';

function renderPlayer({ isPictureInPictureEnabled = true } = {}) {
  const video = { setSource: jest.fn(), resume: jest.fn() };
  jest.mocked(Video).mockImplementation(({ ref }) => {
    useImperativeHandle(ref, () => video);
    return null;
  });
  const props = {
    ref: createRef(),
    url,
    isMuted: false,
    isPictureInPictureEnabled,
    onProgress: jest.fn(),
    onError: jest.fn(),
    onPictureInPictureChange: jest.fn(),
  };
  render(<VideoPlayer {...props} />);

  return { ...props, video, videoProps: jest.mocked(Video).mock.lastCall[0] };
}

test('leaving the app enters picture-in-picture on Android only', () => {
  expect(renderPlayer().videoProps.enterPictureInPictureOnLeave).toBe(
    Platform.OS === 'android',
  );
});

test('picture-in-picture can be switched off', () => {
  const { videoProps } = renderPlayer({ isPictureInPictureEnabled: false });

  expect(videoProps.enterPictureInPictureOnLeave).toBe(false);
});

test('entering picture-in-picture is reported', () => {
  const { videoProps, onPictureInPictureChange } = renderPlayer();

  videoProps.onPictureInPictureStatusChanged({ isActive: true });

  expect(onPictureInPictureChange).toHaveBeenCalledWith(true);
});

test.each(['enterPictureInPictureOnLeave', 'disableDisconnectError'])(
  "the library's Android view manager reads the prop %s that the adapter sets",
  propName => {
    const viewManager = readFileSync(
      'node_modules/react-native-video/android/src/main/java/com/brentvatne/exoplayer/ReactExoplayerViewManager.kt',
      'utf8',
    );

    expect(renderPlayer().videoProps).toHaveProperty(propName);
    expect(viewManager).toContain(`= "${propName}"`);
  },
);

test('progress is reported only while the position advances', () => {
  const { videoProps, onProgress } = renderPlayer();

  [4, 4.25, 4.25, 3.25].forEach(currentTime =>
    videoProps.onProgress({ currentTime }),
  );

  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('each reload sets a different source on the mounted player', () => {
  const { ref, video } = renderPlayer();

  ref.current.reload();
  ref.current.reload();

  expect(video.setSource.mock.calls.map(([source]) => source.uri)).toEqual([
    `${url}?reload=1`,
    `${url}?reload=2`,
  ]);
});

test('a reload resumes a player that the system paused', () => {
  const { ref, video } = renderPlayer();

  ref.current.reload();

  expect(video.resume).toHaveBeenCalled();
});
