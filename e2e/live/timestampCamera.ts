// These functions run in the browser. A frame is 24 black or white bands: its capture time in milliseconds.

export function installTimestampCamera() {
  const bitCount = 24;
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(
    navigator.mediaDevices,
  );

  navigator.mediaDevices.getUserMedia = async () => {
    // The size that the app asks for: Chromium would crop the bands off any other.
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 1280,
      height: 720,
    });
    const context = canvas.getContext('2d');
    const bandHeight = canvas.height / bitCount;

    setInterval(() => {
      const timeMs = Date.now() % 2 ** bitCount;

      for (let bit = 0; bit < bitCount; bit += 1) {
        context.fillStyle = (timeMs >> bit) & 1 ? 'white' : 'black';
        context.fillRect(0, bit * bandHeight, canvas.width, bandHeight);
      }
    }, 1000 / 30);

    const stream = await getUserMedia({ audio: true });
    stream.addTrack(canvas.captureStream(30).getVideoTracks()[0]);
    return stream;
  };
}

/** Returns the age of the next frame that `video` presents. */
export async function readFrameAgeMs(video: HTMLVideoElement) {
  const bitCount = 24;
  await new Promise(resolve => video.requestVideoFrameCallback(resolve));
  const nowMs = Date.now();
  const { videoWidth, videoHeight } = video;
  const context = new OffscreenCanvas(videoWidth, videoHeight).getContext('2d');
  context.drawImage(video, 0, 0);
  let capturedAtMs = 0;

  for (let bit = 0; bit < bitCount; bit += 1) {
    const [red] = context.getImageData(
      videoWidth / 2,
      ((bit + 0.5) * videoHeight) / bitCount,
      1,
      1,
    ).data;
    capturedAtMs += red > 127 ? 2 ** bit : 0;
  }

  return (nowMs - capturedAtMs) % 2 ** bitCount;
}

/** Resolves `window.playbackDelayMs` with the time from the next `eventName` to playback. */
export function measurePlaybackDelay(eventName: 'click' | 'online') {
  window.playbackDelayMs = new Promise(resolve => {
    const options = { capture: true, once: true };

    addEventListener(
      eventName,
      start =>
        addEventListener(
          'playing',
          end => resolve(end.timeStamp - start.timeStamp),
          options,
        ),
      options,
    );
  });
}
