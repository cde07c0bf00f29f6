import type { VNode } from 'preact';
import type { Status } from '../status/status.ts';
import { Icon } from './icon.component.tsx';

export function StatusIllustration({
  status,
}: {
  status: Status;
}): VNode | null {
  const className = `illustration tone-${status.tone}`;
  switch (status.kind) {
    case 'unreachable':
      return (
        <div class={className}>
          <Icon name="cloudOffline" />
        </div>
      );
    case 'arrived':
      return (
        <svg class={className} viewBox="0 0 120 120" aria-hidden="true">
          <path class="arrival-mark" d="M39 62l15 15 28-33" pathLength={1} />
        </svg>
      );
    case 'ended':
      return (
        <svg
          class={`${className} street-scene`}
          viewBox="0 0 120 120"
          aria-hidden="true"
        >
          <path
            class="buildings"
            d="M0 96V62h16V48h20v22h10v26zm82 0V66l14-12 14 12v8h10v22z"
          />
          <path class="beam" d="M64 38h12l17 58H53z" />
          <path class="ground" d="M0 96h120v24H0z" />
          <circle class="bulb" cx="70" cy="37" r="5.5" />
          <path class="post" d="M44 95V34a13 13 0 0 1 26-3M39 95h10" />
          <path class="shade" d="M59 37a11 9 0 0 1 22 0z" />
        </svg>
      );
    default:
      return null;
  }
}
