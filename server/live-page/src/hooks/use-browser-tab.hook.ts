import { useLayoutEffect } from 'preact/hooks';
import primary from '../images/logo.svg';
import danger from '../images/tab-danger.svg';
import neutral from '../images/tab-neutral.svg';
import success from '../images/tab-success.svg';
import warning from '../images/tab-warning.svg';
import type { TabStatus, Tone } from '../status/status.ts';

const TAB_ICON_URLS: Record<Tone, string> = {
  primary,
  success,
  warning,
  danger,
  neutral,
};

export function useBrowserTab({ title, tone }: TabStatus): void {
  useLayoutEffect(() => {
    document.title = title;
    document
      .querySelector('link[rel=icon]')
      ?.setAttribute('href', TAB_ICON_URLS[tone]);
  }, [title, tone]);
}
