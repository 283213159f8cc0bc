import collageUrl from '../../assets/images/welcome-collage.jpg';

const FRAME_RATE = 15;

/** A silent still picture, for a computer without a camera. */
export async function openPlaceholderCamera(): Promise<MediaStream> {
  const image = new Image();
  image.src = collageUrl;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;

  const context = canvas.getContext('2d');
  const stream = canvas.captureStream(FRAME_RATE);
  const silence = new AudioContext().createMediaStreamDestination().stream;
  silence.getTracks().forEach(track => stream.addTrack(track));

  // A canvas emits a frame only when it is drawn on.
  const timer = setInterval(() => {
    context?.drawImage(image, 0, 0);

    if (!stream.active) {
      clearInterval(timer);
    }
  }, 1000 / FRAME_RATE);

  return stream;
}
