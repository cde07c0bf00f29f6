import type { ReactElement } from 'react';
import { useServices } from '../../../app/services.context';
import { Button } from '../../../shared/components';
import { reportLaunchFailure } from '../utils/launch-failure.util';

/** Opens the phone's SMS composer with the message that has not reached the recipients. */
export function SmsButton({
  kind,
}: {
  kind: 'alert' | 'arrived';
}): ReactElement {
  const { journey } = useServices();
  const isAlert = kind === 'alert';

  return (
    <Button
      label={isAlert ? 'Text my location to my people' : 'Text my people'}
      variant={isAlert ? 'danger' : 'primary'}
      icon="chatbubble"
      onPress={() => journey.composeFallbackSms().catch(reportLaunchFailure)}
    />
  );
}
