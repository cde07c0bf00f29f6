import type { ReactElement } from 'react';
import { useServices } from '../../../app/services.context';
import { Button } from '../../../shared/components';
import { useIsNarrow } from '../../../shared/hooks/use-is-narrow.hook';
import { reportLaunchFailure } from '../utils/launch-failure.util';

/** Opens the phone's SMS composer with the message that has not reached the recipients. */
export function SmsButton({
  kind,
}: {
  kind: 'alert' | 'arrived';
}): ReactElement {
  const { journey } = useServices();
  const alertLabel = useIsNarrow()
    ? 'Text my location'
    : 'Text my location to my people';
  const isAlert = kind === 'alert';

  return (
    <Button
      label={isAlert ? alertLabel : 'Text my people'}
      variant={isAlert ? 'danger' : 'primary'}
      icon="chatbubble"
      onPress={() => journey.composeFallbackSms().catch(reportLaunchFailure)}
    />
  );
}
