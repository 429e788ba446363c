import jsQR from 'jsqr';

/** Large enough for a code across a table, small enough to decode several times a second. */
const maxSide = 1000;
const frameEveryMs = 150;

/** Reads one part of `source`, whose corner is at `left` and `top`. */
function readQr(source: CanvasImageSource, width: number, height: number, left = 0, top = 0): string | undefined {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  const drawing = canvas.getContext('2d');
  if (!drawing || canvas.width === 0) return undefined;
  drawing.drawImage(source, left, top, width, height, 0, 0, canvas.width, canvas.height);
  return jsQR(drawing.getImageData(0, 0, canvas.width, canvas.height).data, canvas.width, canvas.height)?.data;
}

/** Several codes in view confuse the decoder, so a sheet of them is searched through a smaller sliding window. */
function readAnyQr(source: CanvasImageSource, width: number, height: number): string | undefined {
  for (const parts of [1, 2, 3, 4]) {
    const side = Math.max(width, height) / parts;
    for (let top = 0; top === 0 || top + side / 2 < height; top += side / 2) {
      for (let left = 0; left === 0 || left + side / 2 < width; left += side / 2) {
        const text = readQr(source, Math.min(side, width - left), Math.min(side, height - top), left, top);
        if (text) return text;
      }
    }
  }
  return undefined;
}

export async function scanPicture(picture: Blob, read = readAnyQr): Promise<string | undefined> {
  const image = new Image();
  image.src = URL.createObjectURL(picture);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return read(image, image.width, image.height);
}

/** Reads the drawing that the app shows in the middle of its frame, as a scanner held to it would. */
export async function scanPhone(phone: HTMLIFrameElement): Promise<string | undefined> {
  for (const drawing of phone.contentDocument?.querySelectorAll('svg') ?? []) {
    const { left, right } = drawing.getBoundingClientRect();
    const middle = phone.clientWidth / 2;
    if (left > middle || right < middle || drawing.closest('[aria-hidden=true]:has(button, [role=button])')) continue;
    const text = await scanPicture(
      new Blob([new XMLSerializer().serializeToString(drawing)], { type: 'image/svg+xml' }),
      readQr,
    );
    if (text) return text;
  }
  return undefined;
}

/** Watches until it sees a code or `stop` fires, then turns the camera off. */
export async function scanCamera(video: HTMLVideoElement, stop: AbortSignal): Promise<string | undefined> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true });
  try {
    Object.assign(video, { srcObject: stream, hidden: false });
    await video.play();
    while (!stop.aborted) {
      const text = readQr(video, video.videoWidth, video.videoHeight);
      if (text) return text;
      await new Promise((resolve) => setTimeout(resolve, frameEveryMs));
    }
    return undefined;
  } finally {
    for (const track of stream.getTracks()) track.stop();
    video.hidden = true;
  }
}
