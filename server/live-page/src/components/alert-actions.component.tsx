import type { VNode } from 'preact';
import type { OpenShareState } from '../api/api.types.ts';
import { getMapLinks } from '../status/map-links.ts';
import { getTravellerName } from '../status/status.ts';
import { Icon } from './icon.component.tsx';

interface AlertActionsProps {
  journey: OpenShareState;
  phoneE164: string;
}

export function AlertActions({ journey, phoneE164 }: AlertActionsProps): VNode {
  return (
    <>
      <div class="actions">
        <a class="button is-danger" href={`tel:${phoneE164}`}>
          <Icon name="call" />
          <span>
            Call {getTravellerName(journey)}{' '}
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
    </>
  );
}
