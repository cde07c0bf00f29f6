import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../../interfaces/camera.interface';
import { useIsForeground } from '../use-is-foreground.hook';
import { encodeSelfie } from './encode-selfie.util';

export function CameraPreview({
  ref,
  onReady,
  onUnavailable,
}: CameraPreviewProps): ReactElement {
  // An automatic arrival mounts the preview while the phone is still locked.
  const isForeground = useIsForeground();
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async captureSelfie() {
      const photo = await photoOutput.capturePhoto({}, {});
      try {
        return await encodeSelfie(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <Camera
      device="front"
      isActive={isForeground}
      outputs={[photoOutput]}
      // The default, "device", throws without an accelerometer, as in the iOS simulator.
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView ignores the rounded corners of its parent.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
      onStarted={onReady}
      onError={onUnavailable}
    />
  );
}
