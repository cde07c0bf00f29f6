import {
  bus,
  call,
  car,
  carSport,
  checkmarkCircle,
  cloudOffline,
  copyOutline,
  flag,
  locate,
  location,
  map,
  navigate,
  time,
  walk,
} from 'ionicons/icons';
import type { VNode } from 'preact';

const ICON_DATA_URLS = {
  bus,
  call,
  car,
  carSport,
  checkmarkCircle,
  cloudOffline,
  copyOutline,
  flag,
  locate,
  location,
  map,
  navigate,
  time,
  walk,
};

export type IconName = keyof typeof ICON_DATA_URLS;

/** Decorative. The SVG is inlined, so that it takes the text colour. */
export function Icon({ name }: { name: IconName }): VNode {
  const markup = ICON_DATA_URLS[name].replace(/^data:[^,]*,/, '');
  return (
    <span
      class="icon"
      aria-hidden="true"
      dangerouslySetInnerHTML={{ __html: markup }}
    />
  );
}
