import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';
import { MAX_SELFIE_BYTES } from '../../domain';
import type { Selfie } from '../../interfaces/camera.interface';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITIES = [80, 50, 20];

/** Re-encoding applies the camera's orientation and drops its metadata. */
export async function encodeSelfie(image: Image): Promise<Selfie> {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  for (const quality of JPEG_QUALITIES) {
    const { buffer } = await resizedImage.toEncodedImageDataAsync(
      'jpg',
      quality,
    );
    if (buffer.byteLength <= MAX_SELFIE_BYTES) {
      const uri = `data:image/jpeg;base64,${fromByteArray(new Uint8Array(buffer))}`;
      return { uri, file: { uri, name: 'selfie.jpg', type: 'image/jpeg' } };
    }
  }
  throw new RangeError(
    `The selfie exceeds ${MAX_SELFIE_BYTES} bytes at JPEG quality ${JPEG_QUALITIES.at(-1)}`,
  );
}
