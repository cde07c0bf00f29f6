import { expect, it } from 'vitest';
import { addMilliseconds } from '../../../../src/domain/time.ts';
import {
  createOpenState,
  SERVER_TIME,
} from '../../__tests__/share-state.factory.ts';
import type { OpenShareState } from '../../api/api.types.ts';
import { listNotices } from '../notices.ts';

function listNoticeKinds(
  overrides: Partial<OpenShareState>,
  hasPollFailed = false,
) {
  return listNotices(createOpenState(overrides), hasPollFailed).map(
    ({ kind }) => kind,
  );
}

it('has no notice for a position that is 119 s old', () => {
  const serverTime = addMilliseconds(SERVER_TIME, 119_000);

  expect(listNoticeKinds({ serverTime })).toEqual([]);
});

it('reports a position that is 120 s old as stale', () => {
  const serverTime = addMilliseconds(SERVER_TIME, 120_000);

  expect(listNoticeKinds({ serverTime })).toEqual(['stalePosition']);
});

it("does not report the viewer's lost connection as a stale position", () => {
  expect(listNoticeKinds({}, true)).toEqual(['offline']);
});

it('omits a resolved alert during a later check-in', () => {
  const kinds = listNoticeKinds({
    state: 'checkInPending',
    pendingCheckIn: { reason: 'stop', deadlineAt: SERVER_TIME },
    alertResolvedAt: SERVER_TIME,
  });

  expect(kinds).toEqual([]);
});
