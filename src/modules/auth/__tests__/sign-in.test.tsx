import { act, screen } from '@testing-library/react-native';
import { buildTestApp } from '../../../../test/factories/services.factory';
import { buildUser } from '../../../../test/factories/user.factory';
import {
  buildErrorReply,
  StatusReply,
} from '../../../../test/fakes/fake-server';
import { enterText, pressButton, renderApp } from '../../../../test/render';

async function openSignIn() {
  const app = await buildTestApp({ user: null });
  app.server.setReply('POST /auth/code', new StatusReply(204));
  app.server.setReply('POST /auth/verify', {
    token: 'token-1',
    user: buildUser(),
  });
  await renderApp(app);
  return app;
}

async function submitNumber(phoneNumber = '+447700900123') {
  await enterText('Your phone number', phoneNumber);
  await pressButton('Send code');
}

async function openCodeEntry() {
  const app = await openSignIn();
  await submitNumber();
  await screen.findByText('Enter your code');
  return app;
}

describe('phone number', () => {
  it('is normalized before the code is requested', async () => {
    const { server } = await openSignIn();

    await submitNumber('0044 (0)7700-900 123');

    expect(server.getRequestBodies('POST /auth/code')).toEqual([
      { phoneNumber: '+447700900123' },
    ]);
  });

  it.each([
    ['', 'Enter a phone number.'],
    ['12ab', /Use digits only/],
    ['07700 900123', /Start with the country code/],
  ])('"%s" is refused with its cause', async (phoneNumber, message) => {
    const { server } = await openSignIn();

    await submitNumber(phoneNumber);

    expect(
      await screen.findByRole('alert', { name: message }),
    ).toBeOnTheScreen();
    expect(server.getRequestBodies('POST /auth/code')).toEqual([]);
  });

  it('stays in the field when the phone is offline', async () => {
    const { server } = await openSignIn();
    server.isReachable = false;

    await submitNumber('+447700900123');

    expect(await screen.findByText(/can't reach Waylight/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your phone number')).toHaveDisplayValue(
      '+447700900123',
    );
  });

  it('can be corrected from the code screen', async () => {
    await openCodeEntry();

    await pressButton('Back');

    expect(screen.getByLabelText('Your phone number')).toHaveDisplayValue(
      '+447700900123',
    );
  });
});

describe('code', () => {
  it('signs in with the sixth digit', async () => {
    await openCodeEntry();

    await enterText('6-digit code', '123456');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('cannot be submitted with five digits', async () => {
    await openCodeEntry();

    await enterText('6-digit code', '12345');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it.each([
    '123 456',
    '١٢٣٤٥٦',
    'Your code is 123456. It expires in 10 minutes.',
  ])('is read from the pasted text "%s"', async text => {
    const { server } = await openCodeEntry();

    await enterText('6-digit code', text);

    expect(server.getRequestBodies('POST /auth/verify')).toMatchObject([
      { code: '123456' },
    ]);
  });

  it('is cleared when wrong, with the tries left', async () => {
    const { server } = await openCodeEntry();
    server.setReply(
      'POST /auth/verify',
      buildErrorReply(400, 'wrongCode', "That code isn't right. 4 tries left."),
    );

    await enterText('6-digit code', '000000');

    expect(await screen.findByText(/4 tries left/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('can be submitted again after a connection failure', async () => {
    const { server } = await openCodeEntry();
    server.isReachable = false;
    await enterText('6-digit code', '123456');
    await screen.findByText(/can't reach Waylight/);

    server.isReachable = true;
    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it.each([
    ['codeExpired', 400],
    ['tooManyTries', 429],
  ] as const)(
    'can be replaced at once after %s',
    async (errorCode, statusCode) => {
      const { server } = await openCodeEntry();
      server.setReply(
        'POST /auth/verify',
        buildErrorReply(statusCode, errorCode),
      );
      await enterText('6-digit code', '000000');

      await pressButton('Send a new code');

      expect(server.getRequestBodies('POST /auth/code')).toHaveLength(2);
    },
  );

  it('cannot be sent again after 29 s', async () => {
    const { adapters } = await openCodeEntry();

    await act(() => adapters.clock.advanceTime(29_000));

    expect(
      screen.getByRole('button', { name: 'Send a new code in 1 s' }),
    ).toBeDisabled();
  });

  it('restarts the countdown when it is sent again after 30 s', async () => {
    const { adapters } = await openCodeEntry();
    await act(() => adapters.clock.advanceTime(30_000));

    await pressButton('Send a new code');

    expect(
      await screen.findByText('Send a new code in 30 s'),
    ).toBeOnTheScreen();
  });
});

it('explains a sign-out that a 401 caused', async () => {
  const app = await buildTestApp();
  app.server.setReply('GET /me', buildErrorReply(401, 'unauthorized'));

  await renderApp(app);

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});
