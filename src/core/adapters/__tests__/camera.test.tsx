import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { usePhotoOutput } from 'react-native-vision-camera';
import { MAX_SELFIE_BYTES } from '../../domain';
import type { CameraPreviewHandle } from '../../interfaces/camera.interface';
import { CameraPreview } from '../camera/camera-preview.component';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

const JPEG_HEADER = { buffer: Uint8Array.of(0xff, 0xd8, 0xff).buffer };
const OVERSIZED_JPEG = { buffer: new ArrayBuffer(MAX_SELFIE_BYTES + 1) };

function renderPreview({
  width = 3024,
  height = 4032,
  appState = 'active',
} = {}) {
  const encodeImage = jest.fn().mockResolvedValue(JPEG_HEADER);
  const resizeAsync = jest
    .fn()
    .mockResolvedValue({ toEncodedImageDataAsync: encodeImage });
  const photo = {
    toImageAsync: async () => ({ width, height, resizeAsync }),
    dispose: jest.fn(),
  };
  (usePhotoOutput as jest.Mock).mockReturnValue({
    capturePhoto: async () => photo,
  });
  Object.assign(AppState, { currentState: appState });
  const props = {
    ref: createRef<CameraPreviewHandle>(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<CameraPreview {...props} />);
  return { ...props, ...props.ref.current!, encodeImage, resizeAsync, photo };
}

it('runs the front camera in the foreground', () => {
  renderPreview();

  expect(screen.root.props).toMatchObject({ device: 'front', isActive: true });
});

it('leaves the camera off in the background', () => {
  renderPreview({ appState: 'background' });

  expect(screen.root.props.isActive).toBe(false);
});

it('needs no accelerometer for its orientation', () => {
  renderPreview();

  expect(screen.root.props.orientationSource).toBe('interface');
});

it('is ready once the session starts', () => {
  const { onReady } = renderPreview();

  fireEvent(screen.root, 'started');

  expect(onReady).toHaveBeenCalled();
});

it('is unavailable after a camera error', () => {
  const { onUnavailable } = renderPreview();

  fireEvent(screen.root, 'error', new Error('No front camera'));

  expect(onUnavailable).toHaveBeenCalled();
});

it('returns the JPEG as a data URI', async () => {
  const { captureSelfie } = renderPreview();

  const uri = 'data:image/jpeg;base64,/9j/';
  expect(await captureSelfie()).toEqual({
    uri,
    file: { uri, name: 'selfie.jpg', type: 'image/jpeg' },
  });
});

it.each([
  [3024, 4032, [1200, 1600]],
  [4032, 3024, [1600, 1200]],
  [480, 640, [480, 640]],
])('resizes %i by %i pixels to %j', async (width, height, expectedSize) => {
  const { captureSelfie, resizeAsync } = renderPreview({ width, height });

  await captureSelfie();

  expect(resizeAsync).toHaveBeenCalledWith(...expectedSize);
});

it('lowers the quality until the JPEG fits 2 MB', async () => {
  const { captureSelfie, encodeImage } = renderPreview();
  encodeImage.mockResolvedValueOnce(OVERSIZED_JPEG);

  await captureSelfie();

  expect(encodeImage.mock.calls).toEqual([
    ['jpg', 80],
    ['jpg', 50],
  ]);
});

it('rejects a photo that no quality fits into 2 MB', async () => {
  const { captureSelfie, encodeImage } = renderPreview();
  encodeImage.mockResolvedValue(OVERSIZED_JPEG);

  await expect(captureSelfie()).rejects.toThrow('exceeds');
});

it("releases the photo's memory when encoding fails", async () => {
  const { captureSelfie, encodeImage, photo } = renderPreview();
  encodeImage.mockRejectedValue(new Error('Out of memory'));

  await captureSelfie().catch(() => {});

  expect(photo.dispose).toHaveBeenCalled();
});
