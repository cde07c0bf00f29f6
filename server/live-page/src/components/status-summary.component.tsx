import type { VNode } from 'preact';
import type { Notice } from '../status/notices.ts';
import type { Status } from '../status/status.ts';
import { NoticeBanner } from './notice-banner.component.tsx';

interface StatusSummaryProps {
  status: Status;
  notices: Notice[];
}

/** The live region. It stays mounted in every state, and holds no text that changes with the clock. */
export function StatusSummary({ status, notices }: StatusSummaryProps): VNode {
  return (
    <div class="summary" role="status">
      <div class={`status tone-${status.tone}`}>
        {status.label && (
          <p class="badge">
            <span>{status.label}</span>
            {status.time && ` · ${status.time}`}
          </p>
        )}
        <h1>{status.heading}</h1>
        {status.detail && <p class="status-detail">{status.detail}</p>}
      </div>
      {notices.map(notice => (
        <NoticeBanner key={notice.kind} {...notice} />
      ))}
    </div>
  );
}
