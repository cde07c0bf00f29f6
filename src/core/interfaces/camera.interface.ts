import type { ComponentType, Ref } from 'react';

/** Held in memory, never written to the phone's storage. */
export interface Selfie {
  /** Source for an `Image`. */
  uri: string;
  /** The JPEG, at most 2 MB, as a value for `FormData.append`. */
  file: Blob | { uri: string; name: string; type: 'image/jpeg' };
}

export interface CameraPreviewHandle {
  captureSelfie(): Promise<Selfie>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  onReady(): void;
  /** The device has no front camera, or the camera failed to start. */
  onUnavailable(): void;
}

export interface Camera {
  /** Fills its parent with the front camera's image. */
  Preview: ComponentType<CameraPreviewProps>;
}
