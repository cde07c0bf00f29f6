import { buildRecipient } from '../../../../../test/factories/journey.factory';
import {
  buildTestJourney,
  getUpdateTitles,
  selectState,
  type TestJourney,
} from '../../../../../test/factories/simulation';
import type { RecipientStatus } from '../../../../core/domain';
import { selectAlert } from '../../store/delivery.selector';
import { selectHasEveryRecipientFailed } from '../../store/journey.selector';

jest.useFakeTimers();

/** Sets the status of each of the two recipients, and syncs. */
function setStatuses(
  { api, services }: TestJourney,
  firstStatus: RecipientStatus,
  secondStatus = firstStatus,
) {
  api.journey.recipients = api.journey.recipients.map((recipient, index) => ({
    ...recipient,
    lastMessageStatus: index === 0 ? firstStatus : secondStatus,
  }));
  return services.journey.retrySync();
}

async function buildAlertingJourney() {
  const app = await buildTestJourney();
  await app.services.journey.sendAlert();
  return app;
}

describe('alert whose every message failed', () => {
  it('is not shown as sent in the sharing notice', async () => {
    const app = await buildAlertingJourney();

    await setStatuses(app, 'failed');

    expect(app.adapters.checkInNotifier.sharingNotice?.body).toBe(
      'Your alert reached nobody',
    );
  });

  it('is notified', async () => {
    const app = await buildAlertingJourney();

    await setStatuses(app, 'failed');

    expect(getUpdateTitles(app)).toEqual(['Your alert reached nobody']);
  });
});

describe('alert that the server has queued', () => {
  it.each([
    ['queued', 9999, 'sent'],
    ['queued', 10_000, 'delayed'],
    ['failed', 10_000, 'delayed'],
    ['sent', 10_000, 'sent'],
  ] as const)(
    'beside a %s message for %i ms is %s',
    async (otherStatus, elapsedMs, expectedDelivery) => {
      const app = await buildAlertingJourney();
      await setStatuses(app, 'queued', otherStatus);

      await app.adapters.clock.advanceTime(elapsedMs);

      expect(selectState(app, selectAlert)?.delivery).toBe(expectedDelivery);
    },
  );

  it('replaces its "not sent yet" notification once a provider accepts it', async () => {
    const app = await buildAlertingJourney();
    await setStatuses(app, 'queued');
    await app.adapters.clock.advanceTime(10_000);

    await setStatuses(app, 'sent');

    expect(getUpdateTitles(app)).toEqual([
      'Alert not sent yet',
      'Your people were alerted',
    ]);
  });

  it('repeats the notification of a no-signal alert after its "not sent yet" one', async () => {
    const app = await buildTestJourney();
    app.api.applyCommand({ type: 'noSignal' });
    await setStatuses(app, 'queued');
    await app.adapters.clock.advanceTime(10_000);

    await setStatuses(app, 'sent');

    expect(getUpdateTitles(app).slice(1)).toEqual([
      'Alert not sent yet',
      'Your people were alerted',
    ]);
  });
});

describe('start message', () => {
  it.each([
    ['failed', ["We couldn't reach your people"]],
    ['sent', []],
  ] as const)(
    'that failed beside a %s one gives the notifications %j',
    async (otherStatus, expectedTitles) => {
      const app = await buildTestJourney();

      await setStatuses(app, 'failed', otherStatus);

      expect(getUpdateTitles(app)).toEqual(expectedTitles);
    },
  );
});

it.each([
  ['one message was delivered', [{ lastMessageStatus: 'failed' }, {}], false],
  ['every message failed', [{ lastMessageStatus: 'failed' }], true],
  [
    'everyone opted out or was removed',
    [{ optedOut: true }, { revoked: true }],
    true,
  ],
] as const)(
  'tells whether every recipient failed when %s',
  async (_name, recipients, expected) => {
    const app = await buildTestJourney({
      recipients: recipients.map(buildRecipient),
    });

    expect(selectState(app, selectHasEveryRecipientFailed)).toBe(expected);
  },
);
