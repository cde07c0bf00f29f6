import type { VNode } from 'preact';
import type { OpenShareState } from '../api/api.types.ts';
import { getMapLinks } from '../status/map-links.ts';
import { describePositionProblem } from '../status/notices.ts';
import { getTravellerName } from '../status/status.ts';
import { Icon } from './icon.component.tsx';
import { NoticeBanner } from './notice-banner.component.tsx';

const MAX_BUTTON_NAME_LENGTH = 20;

interface AlertActionsProps {
  journey: OpenShareState;
  phoneE164: string;
}

export function AlertActions({ journey, phoneE164 }: AlertActionsProps): VNode {
  const name = getTravellerName(journey);
  const positionProblem = describePositionProblem(journey);
  return (
    <>
      <div class="actions">
        <a class="button is-danger" href={`tel:${phoneE164}`}>
          <Icon name="call" />
          <span>
            Call {name.length > MAX_BUTTON_NAME_LENGTH ? 'them' : name}{' '}
            <span class="phone-number">{phoneE164}</span>
          </span>
        </a>
        {journey.position && (
          <a
            class="button"
            href={
              getMapLinks(journey.position, navigator.userAgent).directionsUrl
            }
            target="_blank"
            rel="noreferrer"
          >
            <Icon name="navigate" />
            Directions
          </a>
        )}
      </div>
      <p class="emergency-advice">
        <strong>No answer? Call your local emergency number.</strong> Waylight
        has not contacted emergency services.
      </p>
      {positionProblem && <NoticeBanner {...positionProblem} />}
    </>
  );
}
