import type { ComponentChildren, VNode } from 'preact';
import type { Tone } from '../status/status.ts';
import { Icon, type IconName } from './icon.component.tsx';

interface DetailRowProps {
  icon: IconName;
  tone?: Tone;
  title: ComponentChildren;
  caption: ComponentChildren;
  accessory?: ComponentChildren;
}

export function DetailRow({
  icon,
  tone = 'primary',
  title,
  caption,
  accessory,
}: DetailRowProps): VNode {
  return (
    <li class="row">
      <span class={`icon-circle tone-${tone}`}>
        <Icon name={icon} />
      </span>
      <div class="row-body">
        <div class="row-text">
          <p class="row-title">{title}</p>
          <p class="row-caption">{caption}</p>
        </div>
        {accessory}
      </div>
    </li>
  );
}
