import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildRecipient } from '../../../../test/factories/journey.factory';
import {
  cancelJourneyOnServer,
  ROUTES,
} from '../../../../test/factories/simulation';
import { buildErrorReply } from '../../../../test/fakes/fake-server';
import { pressButton } from '../../../../test/render';
import type { Journey } from '../../../core/api/api.types';
import {
  activateAlertButton,
  advanceTime,
  emitPosition,
  renderJourney,
  withholdReply,
} from './journey-screen.support';

async function renderUnsentAlert(overrides: Partial<Journey> = {}) {
  const app = await renderJourney(overrides);
  await emitPosition(app, 0);
  app.server.isReachable = false;
  await activateAlertButton();
  await advanceTime(app, 5000);
  return app;
}

/** `fireGestureHandler` always passes through `State.ACTIVE`, which a tap never reaches. */
function emitHoldState(oldState: State, state: State) {
  const { handlerTag } = getByGestureTestId('alert-hold');
  return act(async () =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState,
      state,
    }),
  );
}

describe('"Alert my people"', () => {
  it('alerts with a haptic when the hold completes', async () => {
    const { adapters } = await renderJourney();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('alert-hold'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state: State.END },
      ]),
    );

    expect(
      await screen.findByText('Your people were alerted'),
    ).toBeOnTheScreen();
    expect(adapters.haptics.playedFeedback).toEqual(['warning']);
  });

  it('asks for a longer hold after a tap', async () => {
    const { api } = await renderJourney();

    await emitHoldState(State.UNDETERMINED, State.BEGAN);
    await emitHoldState(State.BEGAN, State.FAILED);

    expect(await screen.findByText('Hold for a full second')).toBeOnTheScreen();
    expect(api.journey.state).toBe('active');
  });

  it('alerts on the accessibility action', async () => {
    const { api } = await renderJourney();

    await activateAlertButton();

    expect(api.journey.state).toBe('escalated');
  });
});

describe('a confirmed alert', () => {
  it('shows the emergency disclaimer', async () => {
    await renderJourney();

    await activateAlertButton();

    expect(screen.getByText(/not an emergency service/)).toBeOnTheScreen();
  });

  it('ends on "I\'m safe"', async () => {
    const { api } = await renderJourney();
    await activateAlertButton();

    await pressButton("I'm safe, tell my people");

    expect(api.journey.state).toBe('active');
  });

  it('claims no sent location when the first fix follows it', async () => {
    const app = await renderJourney();
    await activateAlertButton();

    await emitPosition(app, 0);

    expect(screen.getByText(/^You asked for help at/)).toBeOnTheScreen();
  });

  it('can be repeated', async () => {
    const { server } = await renderJourney();
    await activateAlertButton();

    await pressButton('Alert again');

    expect(server.getRequestBodies(ROUTES.alert)).toHaveLength(2);
  });

  it('names lost signal as its cause', async () => {
    const app = await renderJourney();
    app.api.applyCommand({ type: 'noSignal' });

    await advanceTime(app, 15_000);

    expect(
      screen.getByText(/after 10 minutes without signal/),
    ).toBeOnTheScreen();
  });

  it('is mentioned in the cancel confirmation', async () => {
    await renderJourney();
    await activateAlertButton();

    await pressButton('Cancel journey');

    expect(await screen.findByText(/your alert is still on/)).toBeOnTheScreen();
  });

  it('is not shown as received when every message failed', async () => {
    await renderJourney({
      recipients: [
        buildRecipient({
          lastMessageKind: 'alert',
          lastMessageStatus: 'failed',
        }),
      ],
    });

    await activateAlertButton();

    expect(screen.getByText('Your alert reached nobody')).toBeOnTheScreen();
  });
});

describe('an unconfirmed alert', () => {
  it('is shown as sending until the server replies', async () => {
    const { server } = await renderJourney();
    server.setReply(ROUTES.alert, withholdReply);

    await activateAlertButton();

    expect(screen.getByText('Sending your alert…')).toBeOnTheScreen();
  });

  it('is shown as not sent after 5 s', async () => {
    await renderUnsentAlert();

    expect(screen.getByText('Alert not sent yet')).toBeOnTheScreen();
  });

  it('opens the SMS composer', async () => {
    const { adapters } = await renderUnsentAlert();

    await pressButton(/^Text my location/);

    expect(adapters.shareSheet.composedMessages).toEqual([
      {
        phoneNumbers: ['+447700900201', '+447700900202'],
        text: expect.stringContaining('28.13000'),
      },
    ]);
  });

  it('calls the only recipient in one tap', async () => {
    const { adapters } = await renderUnsentAlert({
      recipients: [buildRecipient()],
    });

    await pressButton('Call Mum');

    expect(adapters.shareSheet.dialledNumbers).toEqual(['+447700900201']);
  });

  it('asks which of several recipients to call', async () => {
    const { adapters } = await renderUnsentAlert();

    await pressButton('Call them');
    await pressButton('Call Jo');

    expect(adapters.shareSheet.dialledNumbers).toEqual(['+447700900202']);
  });

  it('says when the SMS composer cannot open', async () => {
    const { adapters } = await renderUnsentAlert();
    jest
      .spyOn(adapters.shareSheet, 'composeSms')
      .mockRejectedValue(new Error('No SMS app'));

    await pressButton(/^Text my location/);

    expect(await screen.findByText(/couldn't open that app/)).toBeOnTheScreen();
  });

  it('says that it was not sent when the journey had already ended', async () => {
    cancelJourneyOnServer(await renderJourney());

    await activateAlertButton();

    expect(screen.getByText('Your alert was not sent')).toBeOnTheScreen();
  });
});

it('shows an unsent "I\'m safe" as not sent', async () => {
  const { server } = await renderJourney();
  await activateAlertButton();
  server.isReachable = false;

  await pressButton("I'm safe, tell my people");

  expect(screen.getByText("“I'm safe” not sent yet")).toBeOnTheScreen();
});

it('offers the SMS composer on Sign-in after a 401 during a journey', async () => {
  const app = await renderJourney();
  app.server.setReply(ROUTES.points, buildErrorReply(401, 'unauthorized'));
  await emitPosition(app, 0);

  await pressButton(/^Text my location/);

  expect(app.adapters.shareSheet.composedMessages).toMatchObject([
    { text: expect.stringMatching(/may need help.*28\.13000/s) },
  ]);
});

it('shows "I\'m safe" as not sent when its alert is unsent too', async () => {
  await renderUnsentAlert();

  await pressButton("I'm safe");

  expect(screen.getByText("“I'm safe” not sent yet")).toBeOnTheScreen();
});
