import sharp from 'sharp';

export const createImage = () =>
  sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } });

export const JPEG = await createImage().jpeg().toBuffer();

export function buildSelfieForm(image = JPEG) {
  const form = new FormData();
  form.append(
    'selfie',
    new Blob([image], { type: 'image/jpeg' }),
    'selfie.jpg',
  );
  return form;
}
