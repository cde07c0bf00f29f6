import type { VNode } from 'preact';
import type { Notice } from '../status/notices.ts';
import { Icon, type IconName } from './icon.component.tsx';

const NOTICE_ICONS: Record<Notice['kind'], IconName> = {
  offline: 'cloudOffline',
  noPosition: 'locate',
  stalePosition: 'time',
  alertResolved: 'checkmarkCircle',
};

export function NoticeBanner({ kind, tone, title, text }: Notice): VNode {
  return (
    <div class={`notice tone-${tone}`}>
      <Icon name={NOTICE_ICONS[kind]} />
      <p>
        <strong>{title}</strong> {text}
      </p>
    </div>
  );
}
