import type { VNode } from 'preact';
import type { Notice } from '../status/notices.ts';
import type { Status } from '../status/status.ts';
import { Icon, type IconName } from './icon.component.tsx';

const NOTICE_ICONS: Record<Notice['kind'], IconName> = {
  offline: 'cloudOffline',
  noPosition: 'locate',
  stalePosition: 'time',
  alertResolved: 'checkmarkCircle',
};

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
      {notices.map(({ kind, tone, title, text }) => (
        <div key={kind} class={`notice tone-${tone}`}>
          <Icon name={NOTICE_ICONS[kind]} />
          <p>
            <strong>{title}</strong> {text}
          </p>
        </div>
      ))}
    </div>
  );
}
