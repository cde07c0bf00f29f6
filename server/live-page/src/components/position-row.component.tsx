import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { formatDistance } from '../../../src/domain/format/distance.ts';
import { formatCoordinates } from '../../../src/domain/messages/render-message.ts';
import type { OpenShareState } from '../api/api.types.ts';
import { formatPercentage } from '../status/format.ts';
import { DetailRow } from './detail-row.component.tsx';
import { Icon } from './icon.component.tsx';
import { PositionAge } from './position-age.component.tsx';

const COPY_CONFIRMATION_MS = 3000;

function CopyButton({ coordinates }: { coordinates: string }): VNode {
  const [isCopied, setIsCopied] = useState(false);

  async function copyCoordinates(): Promise<void> {
    await navigator.clipboard.writeText(coordinates);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), COPY_CONFIRMATION_MS);
  }

  const label = isCopied ? 'Copied' : 'Copy coordinates';
  return (
    <button
      type="button"
      class="icon-button"
      aria-label={label}
      title={label}
      onClick={copyCoordinates}
    >
      <Icon name={isCopied ? 'checkmarkCircle' : 'copyOutline'} />
    </button>
  );
}

interface PositionRowProps {
  journey: OpenShareState;
  position: NonNullable<OpenShareState['position']>;
}

export function PositionRow({ journey, position }: PositionRowProps): VNode {
  const { state, alert, batteryLevel } = journey;
  const coordinates = formatCoordinates(position);
  return (
    <DetailRow
      icon="location"
      tone={alert ? 'danger' : 'primary'}
      title={<span class="coordinates">{coordinates}</span>}
      caption={
        <>
          Within {formatDistance(position.accuracyM)} ·{' '}
          <PositionAge recordedAt={position.recordedAt} />
          {state !== 'active' &&
            batteryLevel !== null &&
            ` · battery\u00A0${formatPercentage(batteryLevel)}`}
        </>
      }
      // The clipboard exists only in a secure context.
      accessory={isSecureContext && <CopyButton coordinates={coordinates} />}
    />
  );
}
