import { describe, expect, it } from 'vitest';
import {
  buildAppWithJourney,
  ORIGIN,
} from '../../../../test/support/journey.factory.ts';

describe.each([
  ['an alert', 'alert', {}],
  ['"I need help"', 'checkin', { outcome: 'help', sequenceNumber: 1 }],
])('%s', (_name, path, requiredFields) => {
  it('is sent although every optional field is invalid', async () => {
    const { journey } = await buildAppWithJourney();

    await journey.sendCommand(path, {
      ...requiredFields,
      id: '',
      reason: null,
      occurredAt: 'Invalid Date',
      point: journey.buildPoint({ lat: NaN }),
      batteryLevel: 'unknown',
    });

    expect(await journey.listMessages()).toMatchObject([{ kind: 'alert' }]);
  });

  it('keeps its position when iOS reports a battery level of -1', async () => {
    const { journey } = await buildAppWithJourney();

    await journey.sendCommand(path, {
      ...requiredFields,
      point: journey.buildPoint(),
      batteryLevel: -1,
    });

    const [{ text }] = await journey.listMessages();
    expect(text).toContain(String(ORIGIN.lng));
    expect(text).toContain('Phone battery: unknown');
  });
});
