import { expect, it } from 'vitest';
import {
  createAlertState,
  createOpenState,
} from '../../__tests__/share-state.factory.ts';
import type { ShareState } from '../../api/api.types.ts';
import { describeStatus, describeTab } from '../status.ts';

function getStatus(shareState: ShareState | null, hasPollFailed = false) {
  return describeStatus({ shareState, hasPollFailed, clockOffsetMs: 0 });
}

it('describes a failed first poll as unreachable', () => {
  expect(getStatus(null, true).kind).toBe('unreachable');
});

it('has no text besides "Journey ended" for an ended journey', () => {
  expect(getStatus({ state: 'ended' })).toEqual({
    kind: 'ended',
    tone: 'neutral',
    heading: 'Journey ended',
  });
});

it.each([
  ['walk', 'stopped for 5 minutes'],
  ['taxi', 'stopped for 8 minutes'],
] as const)('gives the stop threshold of a %s journey', (mode, expected) => {
  expect(getStatus(createAlertState({ mode })).detail).toContain(expected);
});

it('isolates a right-to-left name from its sentence', () => {
  const status = getStatus(createAlertState({ travellerName: 'ليلى' }));

  expect(status.heading).toBe('\u200E\u2068ليلى\u2069 may need help');
});

it('gives the sentence a subject when the traveller has no name', () => {
  const status = getStatus(createAlertState({ travellerName: '' }));

  expect(status.heading).toBe('Your contact may need help');
});

it('takes "On the way" out of the tab title after a failed poll', () => {
  const tab = describeTab(getStatus(createOpenState()), true);

  expect(tab).toEqual({ title: 'No connection · Waylight', tone: 'warning' });
});

it('keeps an alert in the tab title after a failed poll', () => {
  const tab = describeTab(getStatus(createAlertState()), true);

  expect(tab).toEqual({ title: 'Alert · Maya may need help', tone: 'danger' });
});
