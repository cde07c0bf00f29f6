import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildAppWithJourney } from '../../../../test/support/journey.factory.ts';
import {
  buildSelfieForm,
  createImage,
  JPEG,
} from '../../../../test/support/selfie.factory.ts';
import { buildPeerApp } from '../../../../test/support/test-app.ts';
import { DAY_MS, MINUTE_MS } from '../../../domain/index.ts';

const SIZE_LIMIT_BYTES = 2 * 1024 * 1024;
const PNG = await createImage().png().toBuffer();

async function buildAppAwaitingSelfie() {
  const testApp = await buildAppWithJourney();
  const { journey } = testApp;
  await journey.sendCommand('arrive', { awaitSelfie: true });

  function uploadSelfie(image = JPEG) {
    return journey.user.sendRequest(
      'PUT',
      `${journey.url}/selfie`,
      buildSelfieForm(image),
    );
  }

  const getSelfiePath = async () =>
    new URL((await journey.getDetail()).selfieUrl).pathname;
  return { ...testApp, uploadSelfie, getSelfiePath };
}

async function readServedMetadata(image) {
  const { app, uploadSelfie, getSelfiePath } = await buildAppAwaitingSelfie();
  await uploadSelfie(await image.jpeg().toBuffer());
  const response = await app.inject(await getSelfiePath());
  return sharp(response.rawPayload).metadata();
}

describe('PUT /journeys/:id/selfie', () => {
  it('sends one arrival message with the link for an upload and its retry', async () => {
    const { journey, uploadSelfie, getSelfiePath } =
      await buildAppAwaitingSelfie();

    await uploadSelfie();
    const retry = await uploadSelfie();

    expect(retry.statusCode).toBe(200);
    expect(await journey.listMessages()).toMatchObject([
      { kind: 'arrived', text: expect.stringContaining(await getSelfiePath()) },
    ]);
  });

  it('applies the EXIF orientation', async () => {
    const image = createImage().withMetadata({ orientation: 6 });

    expect(await readServedMetadata(image)).toMatchObject({
      width: 20,
      height: 40,
    });
  });

  it('removes the EXIF data, which can hold a position', async () => {
    const image = createImage().withExif({
      IFD3: { GPSLatitude: '28/1 6/1 0/1' },
    });

    expect((await readServedMetadata(image)).exif).toBeUndefined();
  });

  it('accepts exactly 2 MB', async () => {
    const { uploadSelfie } = await buildAppAwaitingSelfie();

    expect(
      (await uploadSelfie(Buffer.concat([JPEG], SIZE_LIMIT_BYTES))).statusCode,
    ).toBe(200);
  });

  it.each([
    {
      name: 'one byte over 2 MB',
      image: Buffer.concat([JPEG], SIZE_LIMIT_BYTES + 1),
      code: 'selfieTooLarge',
    },
    { name: 'a PNG', image: PNG, code: 'selfieNotJpeg' },
    {
      name: 'an SVG',
      image: Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>',
      ),
      code: 'selfieNotJpeg',
    },
    {
      name: 'a truncated JPEG',
      image: JPEG.subarray(0, 100),
      code: 'selfieNotJpeg',
    },
    { name: 'an empty file', image: Buffer.alloc(0), code: 'selfieNotJpeg' },
  ])(
    'refuses $name and still sends the arrival message',
    async ({ image, code }) => {
      const { journey, uploadSelfie, advanceClock } =
        await buildAppAwaitingSelfie();

      const response = await uploadSelfie(image);
      await advanceClock(2 * MINUTE_MS);

      expect(response.json().code).toBe(code);
      expect(await journey.listMessages()).toMatchObject([
        { kind: 'arrived', text: expect.not.stringContaining('/s/') },
      ]);
    },
  );

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=b', '--b--\r\n'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\ncontent-disposition: form-data; name="a"; filename="a"\r\n\r\ntruncated',
    ],
  ])(
    'refuses a body of type %s without a complete file',
    async (contentType, payload) => {
      const { app, journey } = await buildAppAwaitingSelfie();
      const headers = { ...journey.user.headers, 'content-type': contentType };

      const response = await app.inject({
        method: 'PUT',
        url: `${journey.url}/selfie`,
        headers,
        payload,
      });

      expect(response.json().code).toBe('invalidRequest');
    },
  );

  it('accepts a retake after a refusal', async () => {
    const { uploadSelfie } = await buildAppAwaitingSelfie();
    await uploadSelfie(PNG);

    expect((await uploadSelfie()).statusCode).toBe(200);
  });

  it('refuses a selfie before the arrival', async () => {
    const { user, url } = (await buildAppWithJourney()).journey;

    const response = await user.sendRequest(
      'PUT',
      `${url}/selfie`,
      buildSelfieForm(),
    );

    expect(response.json()).toEqual({
      code: 'selfieNotExpected',
      message: 'You can add a selfie once you have arrived.',
    });
  });

  it('refuses a selfie after the arrival message was sent', async () => {
    const { uploadSelfie, advanceClock } = await buildAppAwaitingSelfie();
    await advanceClock(2 * MINUTE_MS);

    expect((await uploadSelfie()).json().code).toBe('selfieNotExpected');
  });
});

describe('GET /s/:token', () => {
  async function buildAppWithSelfie() {
    const testApp = await buildAppAwaitingSelfie();
    await testApp.uploadSelfie();
    return { ...testApp, selfiePath: await testApp.getSelfiePath() };
  }

  it('is served by any process', async () => {
    const testApp = await buildAppWithSelfie();
    const peer = await buildPeerApp(testApp);

    const response = await peer.app.inject(testApp.selfiePath);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
  });

  it('expires at 24 h and not before', async () => {
    const { app, clock, selfiePath } = await buildAppWithSelfie();

    clock.advanceTime(DAY_MS - 1);
    const responseBefore = await app.inject(selfiePath);
    clock.advanceTime(1);
    const responseAt = await app.inject(selfiePath);

    expect([responseBefore.statusCode, responseAt.statusCode]).toEqual([
      200, 404,
    ]);
  });

  it('is deleted with the journey', async () => {
    const { app, journey, selfiePath } = await buildAppWithSelfie();

    await journey.user.sendRequest('DELETE', journey.url);

    expect((await app.inject(selfiePath)).statusCode).toBe(404);
  });

  it("does not accept the journey's share token", async () => {
    const { app, journey } = await buildAppWithSelfie();

    expect((await app.inject(`/s/${journey.shareToken}`)).statusCode).toBe(404);
  });
});
