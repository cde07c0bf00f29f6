import {
  buildTestJourney,
  emitFix,
  getStoredText,
  repeatFix,
  selectState,
  setOnline,
} from '../../../../../test/factories/simulation';
import { DAY_MS, MINUTE_MS } from '../../../../core/domain';
import { selectJourney } from '../../store/journey.selector';
import type { JourneyService } from '../journey.service';

jest.useFakeTimers();

describe.each([
  [
    'arrival',
    (journey: JourneyService) => journey.confirmArrival({ awaitSelfie: true }),
  ],
  ['cancellation', (journey: JourneyService) => journey.cancelJourney()],
])('%s', (_name, endJourney) => {
  async function endJourneyOffline() {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await repeatFix(app, MINUTE_MS);
    await endJourney(app.services.journey);
    return app;
  }

  it('stops tracking at once, also offline', async () => {
    const { adapters } = await endJourneyOffline();

    expect(adapters.locationTracker.isTracking).toBe(false);
  });

  it('hides the sharing notice at once, also offline', async () => {
    const { adapters } = await endJourneyOffline();

    expect(adapters.checkInNotifier.sharingNotice).toBeNull();
  });

  it('keeps the no-signal warning while unsent', async () => {
    const { adapters } = await endJourneyOffline();

    expect(adapters.checkInNotifier.noSignalWarning).not.toBeNull();
  });

  it('cancels the no-signal warning once confirmed', async () => {
    const app = await endJourneyOffline();

    await setOnline(app, true);

    expect(app.adapters.checkInNotifier.noSignalWarning).toBeNull();
  });

  it('leaves no coordinate in storage once confirmed', async () => {
    const app = await endJourneyOffline();

    await setOnline(app, true);

    expect(getStoredText(app)).not.toContain('lng');
  });

  it('is still sent after its screen was dismissed', async () => {
    const app = await endJourneyOffline();
    await app.services.journey.dismissJourney();

    await setOnline(app, true);

    expect(app.api.journey.endedAt).not.toBeNull();
  });

  it('erases the journey once dismissed and confirmed', async () => {
    const app = await endJourneyOffline();
    await app.services.journey.dismissJourney();

    await setOnline(app, true);

    expect(selectState(app, selectJourney)).toBeNull();
  });
});

it.each([
  [30 * DAY_MS - 1, true],
  [30 * DAY_MS, false],
])(
  'a journey unsynced for %i ms has coordinates in storage: %s',
  async (elapsedMs, expected) => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await emitFix(app, 0);
    await app.services.journey.cancelJourney();

    await app.adapters.clock.advanceTime(elapsedMs);

    expect(getStoredText(app).includes('lng')).toBe(expected);
  },
);
