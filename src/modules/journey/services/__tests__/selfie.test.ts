import {
  buildTestJourney,
  getRequestedRoutes,
  ROUTES,
  selectState,
  setOnline,
} from '../../../../../test/factories/simulation';
import { buildSelfie } from '../../../../../test/fakes/fake-camera';
import { buildErrorReply } from '../../../../../test/fakes/fake-server';
import { selectArrival } from '../../store/delivery.selector';

jest.useFakeTimers();

describe('selfie', () => {
  async function arriveForSelfie({ isOnline = true } = {}) {
    const app = await buildTestJourney();
    await setOnline(app, isOnline);
    await app.services.journey.confirmArrival({ awaitSelfie: true });
    return app;
  }

  it('upload ends the wait', async () => {
    const app = await arriveForSelfie();

    await app.services.journey.uploadSelfie(buildSelfie());

    expect(selectState(app, selectArrival)).toMatchObject({
      isAwaitingSelfie: false,
      delivery: 'sent',
    });
  });

  it('skip ends the wait', async () => {
    const app = await arriveForSelfie();

    await app.services.journey.skipSelfie();

    expect(app.api.journey.selfieDeadlineAt).toBeNull();
  });

  it('skip made offline is shown as unsent', async () => {
    const app = await arriveForSelfie();
    await setOnline(app, false);

    await app.services.journey.skipSelfie();

    expect(selectState(app, selectArrival)).toMatchObject({
      isAwaitingSelfie: false,
      delivery: 'sending',
    });
  });

  it('wait ends on the phone when it has ended on the server', async () => {
    const app = await arriveForSelfie();
    app.api.journey.selfieDeadlineAt = null;

    await app.adapters.clock.advanceTime(15_000);

    expect(selectState(app, selectArrival)?.isAwaitingSelfie).toBe(false);
  });

  it('upload that fails keeps the arrival', async () => {
    const app = await arriveForSelfie();
    app.server.setReply(ROUTES.selfie, buildErrorReply(413, 'selfieTooLarge'));

    await expect(
      app.services.journey.uploadSelfie(buildSelfie()),
    ).rejects.toMatchObject({ code: 'selfieTooLarge' });

    expect(selectState(app, selectArrival)).toMatchObject({
      isAwaitingSelfie: true,
      delivery: 'sent',
    });
  });

  it('is not uploaded before the arrival is confirmed', async () => {
    const app = await arriveForSelfie({ isOnline: false });

    await expect(
      app.services.journey.uploadSelfie(buildSelfie()),
    ).rejects.toMatchObject({ code: 'offline' });

    expect(getRequestedRoutes(app)).not.toContain(ROUTES.selfie);
  });
});
