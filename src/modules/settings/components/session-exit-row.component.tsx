import type { ReactElement } from 'react';
import {
  ConfirmationSheet,
  IconCircle,
  ListRow,
} from '../../../shared/components';
import { describeCancellation } from '../../journey/utils/cancellation.util';
import {
  useSessionExit,
  type SessionExit,
} from '../hooks/use-session-exit.hook';

const EXIT_CONTENTS = {
  signOut: {
    icon: 'log-out',
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your people and journeys will be here when you sign in again.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
  },
  deleteAccount: {
    icon: 'trash',
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your profile, trusted people, journeys and locations will be erased. This can't be undone.",
    confirmLabel: 'Delete everything',
    cancelLabel: 'Keep my account',
  },
} as const;

export function SessionExitRow({ exit }: { exit: SessionExit }): ReactElement {
  const { hasOpenJourney, hasAlert, openSheet, sheetProps } =
    useSessionExit(exit);
  const { icon, label, ...texts } = EXIT_CONTENTS[exit];
  const isDeletion = exit === 'deleteAccount';
  const openJourneyTexts = {
    title: 'End your journey first?',
    message: `${describeCancellation(hasAlert)}\n\n${texts.message}`,
    confirmLabel: `End journey and ${label.toLowerCase()}`,
    cancelLabel: 'Keep sharing',
  };
  return (
    <>
      <ListRow
        title={label}
        titleColor={isDeletion ? 'dangerText' : 'textPrimary'}
        leading={
          <IconCircle icon={icon} tone={isDeletion ? 'danger' : 'neutral'} />
        }
        onPress={openSheet}
      />
      <ConfirmationSheet
        {...sheetProps}
        {...(hasOpenJourney ? openJourneyTexts : texts)}
        icon={icon}
        isDestructive={isDeletion}
      />
    </>
  );
}
