import PQueue from 'p-queue';
import sharp from 'sharp';
import { ApiError } from '../../errors.ts';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Bounds the memory that decoding takes: a small file can declare a huge image. */
const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const MAX_OUTPUT_SIDE_PX = 1600;

// Each job holds one of libuv's four threads, which the DNS lookup of an alert also needs.
const encodingQueue = new PQueue({ concurrency: 1 });

/** Returns `upload` upright, scaled down and without metadata, which can hold a position. */
export async function reencodeSelfie(upload: Buffer): Promise<Buffer> {
  // Checked first, so that sharp's other decoders never see an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('selfieNotJpeg');
  }
  try {
    // Some phone cameras write JPEGs that decode with a warning.
    return await encodingQueue.add(() =>
      sharp(upload, {
        limitInputPixels: MAX_INPUT_PIXEL_COUNT,
        failOn: 'error',
      })
        .autoOrient()
        .resize(MAX_OUTPUT_SIDE_PX, MAX_OUTPUT_SIDE_PX, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .jpeg()
        .toBuffer(),
    );
  } catch {
    throw new ApiError(
      'selfieNotJpeg',
      'The selfie is damaged or larger than 50 megapixels. Take it again.',
    );
  }
}
