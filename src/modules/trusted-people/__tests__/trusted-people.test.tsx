import { screen } from '@testing-library/react-native';
import { buildTrustedPerson } from '../../../../test/factories/user.factory';
import {
  buildErrorReply,
  LOST_REPLY,
} from '../../../../test/fakes/fake-server';
import { pressButton, pressControl } from '../../../../test/render';
import { openPeopleTab } from './trusted-people.support';

async function reopenTab() {
  await pressControl('tab', 'Settings');
  await pressControl('tab', 'People');
}

it('shows a skeleton while loading', async () => {
  await openPeopleTab(() => new Promise(() => {}));

  expect(
    screen.getByRole('progressbar', { name: 'Loading your people' }),
  ).toBeOnTheScreen();
});

it('says "Add someone you trust" when the list is empty', async () => {
  await openPeopleTab([]);

  expect(
    await screen.findByRole('heading', { name: 'Add someone you trust' }),
  ).toBeOnTheScreen();
});

it('lists the name, channel, masked number and status', async () => {
  await openPeopleTab([buildTrustedPerson({ phoneE164: '+447700900456' })]);

  expect(await screen.findByRole('button', { name: /^Mum/ })).toHaveTextContent(
    /Mum.*WhatsApp · \+44 •••• 0456.*Active/,
  );
});

it('leads from the first person to the first journey', async () => {
  await openPeopleTab([buildTrustedPerson()]);

  await pressButton('Plan a journey');

  expect(
    await screen.findByRole('heading', { name: 'New journey' }),
  ).toBeOnTheScreen();
});

it('does not suggest a journey when everyone has opted out', async () => {
  await openPeopleTab([buildTrustedPerson({ optedOut: true })]);
  await screen.findByText('Opted out');

  expect(screen.queryByText('Plan a journey')).not.toBeOnTheScreen();
});

it('explains how an opted-out person returns', async () => {
  await openPeopleTab([buildTrustedPerson({ name: 'Alex', optedOut: true })]);

  expect(
    await screen.findByText(/Alex replied STOP. They can send START/),
  ).toBeOnTheScreen();
});

it('shows a new opt-out when the tab is reopened', async () => {
  const person = buildTrustedPerson();
  await openPeopleTab([person]);
  await screen.findByText('Active');

  person.optedOut = true;
  await reopenTab();

  expect(await screen.findByText('Opted out')).toBeOnTheScreen();
});

it('does not offer an eleventh person', async () => {
  await openPeopleTab(
    Array.from({ length: 10 }, (_, index) =>
      buildTrustedPerson({ name: `Friend ${index}` }),
    ),
  );

  expect(
    await screen.findByRole('button', { name: 'Your list is full' }),
  ).toBeDisabled();
});

it('says when the phone is offline', async () => {
  await openPeopleTab(() => LOST_REPLY);

  expect(
    await screen.findByRole('heading', { name: "You're offline" }),
  ).toBeOnTheScreen();
});

it('loads the list on Retry after a server error', async () => {
  const { server } = await openPeopleTab(() =>
    buildErrorReply(500, 'internalError'),
  );
  await screen.findByText("Couldn't load your people");

  server.setReply('GET /trusted-people', {
    trustedPeople: [buildTrustedPerson()],
  });
  await pressButton('Retry');

  expect(await screen.findByText('Mum')).toBeOnTheScreen();
});

it('keeps the loaded list when a refresh fails', async () => {
  const { server } = await openPeopleTab([buildTrustedPerson()]);

  server.isReachable = false;
  await reopenTab();

  expect(
    await screen.findByText('This list may be out of date'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Mum')).toBeOnTheScreen();
});
