import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServices } from '../../../../app/services.context';
import { getErrorMessage } from '../../../../core/api/api-error';
import type {
  CameraPreviewHandle,
  CameraPreviewProps,
  Selfie,
} from '../../../../core/interfaces/camera.interface';
import { usePermissions } from '../../../../shared/hooks/use-permissions.hook';
import { showToast } from '../../../../shared/utils/toast.util';
import { useCurrentUser } from '../../../auth/hooks/use-current-user.hook';

type CameraStatus = 'closed' | 'starting' | 'ready' | 'unavailable';

export interface SelfieState {
  cameraStatus: CameraStatus;
  previewProps: CameraPreviewProps;
  /** The capture under review. */
  selfie: Selfie | undefined;
  isCapturing: boolean;
  isUploading: boolean;
  uploadError: string | undefined;
  openCamera(): void;
  captureSelfie(): void;
  uploadSelfie(selfie: Selfie): void;
  skipSelfie(): void;
}

export function useSelfie(): SelfieState {
  const { journey } = useServices();
  const { selfieDefault } = useCurrentUser();
  const isPermitted = usePermissions().statuses?.camera === 'granted';
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>(
    selfieDefault ? 'starting' : 'closed',
  );
  const upload = useMutation({
    mutationFn: (selfie: Selfie) => journey.uploadSelfie(selfie),
  });
  const capture = useMutation({
    mutationFn: async () => previewRef.current?.captureSelfie(),
    onError: () => showToast('error', "We couldn't take the photo. Try again."),
  });

  return {
    cameraStatus: isPermitted ? cameraStatus : 'unavailable',
    previewProps: {
      ref: previewRef,
      onReady: () => setCameraStatus('ready'),
      onUnavailable() {
        setCameraStatus('unavailable');
        showToast('error', "The front camera isn't available.");
      },
    },
    selfie: capture.data,
    isCapturing: capture.isPending,
    isUploading: upload.isPending,
    uploadError: upload.isError ? getErrorMessage(upload.error) : undefined,
    openCamera() {
      capture.reset();
      upload.reset();
      setCameraStatus('starting');
    },
    captureSelfie: capture.mutate,
    uploadSelfie: upload.mutate,
    skipSelfie: journey.skipSelfie,
  };
}
