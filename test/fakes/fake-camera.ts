import { useEffect, useImperativeHandle } from 'react';
import type {
  Camera,
  CameraPreviewProps,
  Selfie,
} from '../../src/core/interfaces/camera.interface';

export interface FakeCamera extends Camera {
  /** Read when the preview mounts. */
  isAvailable: boolean;
}

export function buildSelfie(uri = 'file:///selfie.jpg'): Selfie {
  return { uri, file: { uri, name: 'selfie.jpg', type: 'image/jpeg' } };
}

export function createFakeCamera(): FakeCamera {
  let captureCount = 0;

  function Preview({ ref, onReady, onUnavailable }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => ({
      captureSelfie: async () =>
        buildSelfie(`file:///selfie-${++captureCount}.jpg`),
    }));
    useEffect(() => {
      if (camera.isAvailable) {
        onReady();
      } else {
        onUnavailable();
      }
    }, [onReady, onUnavailable]);
    return null;
  }

  const camera: FakeCamera = { Preview, isAvailable: true };
  return camera;
}
