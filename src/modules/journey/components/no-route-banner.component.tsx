import type { ReactElement } from 'react';
import { Banner } from '../../../shared/components';

export function NoRouteBanner(): ReactElement {
  return (
    <Banner
      tone="primary"
      icon="compass"
      title="No route for this journey"
      message="The time is an estimate and we can't spot a detour. Everything else works."
    />
  );
}
