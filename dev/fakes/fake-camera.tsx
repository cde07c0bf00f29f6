import { type ReactElement, useImperativeHandle } from 'react';
import type {
  CameraPreviewProps,
  Selfie,
} from '../../src/core/interfaces/camera.interface';
import cameraImageUrl from './camera-image.svg';

async function captureSelfie(): Promise<Selfie> {
  const image = new Image();
  image.src = cameraImageUrl;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const file = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(file), file };
}

export function FakeCameraPreview({
  ref,
  onReady,
}: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({ captureSelfie }));
  return (
    <img
      className="camera-image"
      src={cameraImageUrl}
      alt=""
      onLoad={onReady}
    />
  );
}
