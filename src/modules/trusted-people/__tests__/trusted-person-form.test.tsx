import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTrustedPerson } from '../../../../test/factories/user.factory';
import {
  buildErrorReply,
  LOST_REPLY,
  StatusReply,
} from '../../../../test/fakes/fake-server';
import { enterText, pressButton, pressControl } from '../../../../test/render';
import { openPeopleTab } from './trusted-people.support';

const PERSON_PATH = `/trusted-people/${buildTrustedPerson().id}`;

async function fillNewPerson({
  name = 'Jo',
  phoneNumber = '+34 612 34 56 78',
} = {}) {
  const app = await openPeopleTab([]);
  await pressButton('Add a person');
  await enterText('Name', name);
  await enterText('Phone number', phoneNumber);
  return app;
}

async function openPerson(person = buildTrustedPerson()) {
  const app = await openPeopleTab([person]);
  await pressButton(/^Mum/);
  return app;
}

describe('adding', () => {
  it('sends the name, number and channel', async () => {
    const { server } = await fillNewPerson();

    await pressControl('radio', 'SMS');
    await pressButton('Save');

    expect(server.getRequestBodies('POST /trusted-people')).toEqual([
      { name: 'Jo', phoneNumber: '+34 612 34 56 78', channel: 'sms' },
    ]);
  });

  it('lists the saved person even if the refresh fails', async () => {
    const { server } = await fillNewPerson();
    server.setReply('POST /trusted-people', buildTrustedPerson({ name: 'Jo' }));
    server.setReply('GET /trusted-people', LOST_REPLY);

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /^Jo.*Active$/ }),
    ).toBeOnTheScreen();
  });

  it('shows the number as understood, with its country', async () => {
    await fillNewPerson({ phoneNumber: '0034-612.345.678' });

    expect(screen.getByText('+34 612 34 56 78 · Spain')).toBeOnTheScreen();
  });

  it('warns of a number with too few digits for its country', async () => {
    await fillNewPerson({ phoneNumber: '+34 612 34 56' });

    expect(screen.getByText(/Check the number of digits/)).toBeOnTheScreen();
  });

  it('does not warn of the longer spelling of a Mexican number', async () => {
    await fillNewPerson({ phoneNumber: '+52 1 55 1234 5678' });

    expect(screen.queryByText(/Check the number of digits/)).toBeNull();
  });

  it('sends one request for a double tap on Save', async () => {
    const { server } = await fillNewPerson();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(server.getRequestBodies('POST /trusted-people')).toHaveLength(1);
  });

  it.each([
    [{ name: '  ' }, 'Enter a name.'],
    [{ name: 'a'.repeat(41) }, /40 characters/],
    [{ phoneNumber: '12ab' }, /Use digits only/],
    [{ phoneNumber: '612345678' }, /Start with the country code/],
    [{ phoneNumber: '+34 612' }, /too short/],
    [{ phoneNumber: '+34 6123 4567 8901 23' }, /too long/],
  ])('refuses %j without a request', async (values, message) => {
    const { server } = await fillNewPerson(values);

    await pressButton('Save');

    expect(
      await screen.findByRole('alert', { name: message }),
    ).toBeOnTheScreen();
    expect(server.getRequestBodies('POST /trusted-people')).toEqual([]);
  });

  it.each(['duplicatePhoneNumber', 'ownPhoneNumber'] as const)(
    'shows %s until the phone number changes',
    async errorCode => {
      const { server } = await fillNewPerson();
      server.setReply(
        'POST /trusted-people',
        buildErrorReply(409, errorCode, 'Use another number.'),
      );
      await pressButton('Save');
      await enterText('Name', 'Joanna');
      await screen.findByRole('alert', { name: 'Use another number.' });

      await enterText('Phone number', '+34 612 34 56 79');

      expect(screen.queryByText('Use another number.')).toBeNull();
    },
  );

  it('keeps the typed text when saving fails', async () => {
    const { server } = await fillNewPerson();
    server.isReachable = false;

    await pressButton('Save');

    expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jo');
  });

  it('offers an introduction through the share sheet', async () => {
    const { adapters } = await fillNewPerson();

    await pressButton('Send an introduction');

    expect(adapters.shareSheet.sharedTexts).toEqual([
      expect.stringMatching(/^Hi Jo!.*WhatsApp.*STOP/),
    ]);
  });
});

describe('closing', () => {
  it('asks nothing when the form is unchanged', async () => {
    await openPerson();

    await pressButton('Close');

    expect(
      screen.getByRole('heading', { name: 'Trusted people' }),
    ).toBeOnTheScreen();
  });

  it('keeps the typed text on "Keep editing"', async () => {
    await fillNewPerson();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Jo');
  });

  it('leaves the form on "Discard"', async () => {
    await fillNewPerson();

    await pressButton('Close');
    await pressButton('Discard');

    expect(
      await screen.findByRole('heading', { name: 'Trusted people' }),
    ).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('saves a new name with the unchanged number and channel', async () => {
    const { server } = await openPerson();

    await enterText('Name', 'Mama');
    await pressButton('Save');

    expect(server.getRequestBodies(`PUT ${PERSON_PATH}`)).toEqual([
      { name: 'Mama', phoneNumber: '+44 7700 900201', channel: 'whatsapp' },
    ]);
  });

  it('warns that an opted-out person gets no alerts', async () => {
    await openPerson(buildTrustedPerson({ optedOut: true }));

    expect(screen.getByText(/not even alerts/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('asks for confirmation first', async () => {
    const { server } = await openPerson();

    await pressButton('Remove person');

    expect(await screen.findByText('Remove Mum?')).toBeOnTheScreen();
    expect(server.getRequestBodies(`DELETE ${PERSON_PATH}`)).toEqual([]);
  });

  it('removes the person from the list', async () => {
    const { server } = await openPerson();
    server.setReply(`DELETE ${PERSON_PATH}`, new StatusReply(204));
    server.setReply('GET /trusted-people', LOST_REPLY);

    await pressButton('Remove person');
    await pressButton('Remove');

    expect(
      await screen.findByRole('heading', { name: 'Add someone you trust' }),
    ).toBeOnTheScreen();
  });

  it('shows a failure in the confirmation', async () => {
    const { server } = await openPerson();
    server.isReachable = false;

    await pressButton('Remove person');
    await pressButton('Remove');

    expect(
      await screen.findByRole('alert', { name: /can't reach Waylight/ }),
    ).toBeOnTheScreen();
  });
});
