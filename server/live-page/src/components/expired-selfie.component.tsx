import type { VNode } from 'preact';
import { SELFIE_RETENTION_MS } from '../../../src/domain/thresholds.ts';
import { HOUR_MS } from '../../../src/domain/time.ts';
import logoUrl from '../images/logo.svg';
import type { Status } from '../status/status.ts';
import { StatusIllustration } from './status-illustration.component.tsx';
import { StatusSummary } from './status-summary.component.tsx';

const STATUS: Status = {
  kind: 'ended',
  tone: 'neutral',
  heading: 'This photo is gone',
  detail: `Arrival selfies are kept for up to ${SELFIE_RETENTION_MS / HOUR_MS} hours.`,
};

export function ExpiredSelfie(): VNode {
  return (
    <div class="page is-centered" data-status={STATUS.kind}>
      <header class="brand">
        <img src={logoUrl} alt="Waylight" />
      </header>
      <main class="sheet">
        <StatusIllustration status={STATUS} />
        <StatusSummary status={STATUS} notices={[]} />
      </main>
    </div>
  );
}
