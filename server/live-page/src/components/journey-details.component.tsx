import type { VNode } from 'preact';
import { EMERGENCY_DISCLAIMER } from '../../../src/domain/disclaimer.ts';
import { formatTime } from '../../../src/domain/format/time.ts';
import type { OpenShareState } from '../api/api.types.ts';
import { formatJourneyTime } from '../status/format.ts';
import { isPositionStale } from '../status/notices.ts';
import { getTravellerName } from '../status/status.ts';
import { AlertActions } from './alert-actions.component.tsx';
import { CheckInCountdown } from './check-in-countdown.component.tsx';
import { JourneyProgress } from './journey-progress.component.tsx';
import { PositionAge } from './position-age.component.tsx';
import { PositionRow } from './position-row.component.tsx';
import { TravelRows } from './travel-rows.component.tsx';

function Footnote({ journey }: { journey: OpenShareState }): VNode {
  const { state, serverTime, timeZone } = journey;
  const name = getTravellerName(journey);
  const localTime = formatJourneyTime(serverTime, timeZone);
  const sentences = [
    state === 'active' && `Sharing stops when ${name} arrives.`,
    state === 'checkInPending' && EMERGENCY_DISCLAIMER,
    localTime !== formatTime(serverTime) &&
      `Times are local to ${name}, where it's ${localTime}.`,
  ];
  return (
    <div class="footnote">
      {sentences.map(sentence => sentence && <p key={sentence}>{sentence}</p>)}
    </div>
  );
}

interface JourneyDetailsProps {
  journey: OpenShareState;
  isMapMissing: boolean;
  hasPollFailed: boolean;
}

export function JourneyDetails({
  journey,
  isMapMissing,
  hasPollFailed,
}: JourneyDetailsProps): VNode {
  const { position, alert, pendingCheckIn } = journey;
  const isActive = journey.state === 'active';
  const showsCoordinates =
    !isActive || isMapMissing || isPositionStale(journey);

  return (
    <>
      {position && isActive && !hasPollFailed && (
        <p class="update-time">
          Updated <PositionAge recordedAt={position.recordedAt} />
        </p>
      )}
      <div class="details">
        {isActive && <JourneyProgress journey={journey} />}
        {pendingCheckIn && (
          <CheckInCountdown deadlineAt={pendingCheckIn.deadlineAt} />
        )}
        {alert && (
          <AlertActions
            journey={journey}
            phoneE164={alert.travellerPhoneE164}
          />
        )}
        <ul class="card">
          {position && showsCoordinates && (
            <PositionRow journey={journey} position={position} />
          )}
          <TravelRows journey={journey} />
        </ul>
        <Footnote journey={journey} />
      </div>
    </>
  );
}
