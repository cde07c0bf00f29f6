import type { ReactElement } from 'react';
import type { JourneyState } from '../../../core/domain';
import { Badge } from '../../../shared/components';

export function OutcomeBadge({ state }: { state: JourneyState }): ReactElement {
  return state === 'arrived' ? (
    <Badge label="Arrived" tone="success" />
  ) : (
    <Badge label="Cancelled" tone="neutral" />
  );
}
