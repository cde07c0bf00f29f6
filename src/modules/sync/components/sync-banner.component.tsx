import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../../app/services.context';
import { Banner } from '../../../shared/components';
import type { RootState } from '../../../store';
import { useAppSelector } from '../../../store/hooks';
import { JOURNEY_UPDATES } from '../../journey/constants/notifications.constant';
import { selectUnsentWork } from '../store/sync.selector';

/** Most urgent first. */
const NOTICES = [
  {
    type: 'alert',
    title: JOURNEY_UPDATES.alertDelayed.title,
    message: 'We keep trying. If you need help, text or call your people.',
  },
  {
    type: 'resolve',
    title: "“I'm safe” not sent yet",
    message: 'Your people still think you may need help. We keep trying.',
  },
  {
    type: 'checkIn',
    title: 'Your answer is not sent yet',
    message: "We keep trying. If it's late, your people may be alerted.",
  },
  {
    type: 'arrive',
    title: JOURNEY_UPDATES.arrivalDelayed.title,
    message: "Your people don't know you've arrived. We keep trying.",
  },
  {
    type: 'cancel',
    title: 'Cancellation not sent yet',
    message: "Your people don't know that the journey ended. We keep trying.",
  },
  {
    type: 'points',
    title: 'Your location is not sent yet',
    message: "It's saved on your phone, and goes out when you're back online.",
  },
] as const;

type Notice = (typeof NOTICES)[number];

function selectNotice(state: RootState): Notice | undefined {
  const types = selectUnsentWork(state)?.commandTypes;
  if (!types) {
    return undefined;
  }
  // An "I'm safe" supersedes the commands before it.
  const currentTypes = types.slice(Math.max(0, types.lastIndexOf('resolve')));
  return NOTICES.find(
    ({ type }) => type === 'points' || currentTypes.includes(type),
  );
}

/** Names the most urgent unsent work, unless the screen shows it itself (`excludedTypes`). */
export function SyncBanner({
  excludedTypes = [],
}: {
  excludedTypes?: Notice['type'][];
}): ReactElement | null {
  const { journey } = useServices();
  const notice = useAppSelector(selectNotice);
  const retry = useMutation({ mutationFn: () => journey.retrySync() });

  if (!notice || excludedTypes.includes(notice.type)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={notice.title}
      message={notice.message}
      action={{
        label: retry.isPending ? 'Trying…' : 'Try now',
        onPress: retry.mutate,
      }}
    />
  );
}
