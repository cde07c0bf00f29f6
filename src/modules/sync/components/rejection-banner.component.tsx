import type { ReactElement } from 'react';
import { useServices } from '../../../app/services.context';
import { Banner } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { selectRejectionMessage } from '../store/sync.selector';

/** Shows why the server refused a queued request. */
export function RejectionBanner(): ReactElement | null {
  const { journey } = useServices();
  const message = useAppSelector(selectRejectionMessage);

  if (!message) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="warning"
      title="An update didn't go through"
      message={message}
      action={{ label: 'Got it', onPress: journey.dismissRejection }}
    />
  );
}
