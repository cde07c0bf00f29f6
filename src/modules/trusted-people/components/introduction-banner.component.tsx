import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Channel } from '../../../core/domain';
import { Banner } from '../../../shared/components';
import { CHANNEL_DESCRIPTIONS } from '../../../shared/constants/channels.constant';
import { useAdapters } from '../../../shared/context/adapters.context';
import { showToast } from '../../../shared/utils/toast.util';

interface IntroductionBannerProps {
  name: string;
  channel: Channel;
  isNewPerson: boolean;
}

function buildIntroduction({ name, channel }: IntroductionBannerProps): string {
  return [
    name ? `Hi ${name}!` : 'Hi!',
    'Can I add you as someone I trust on Waylight?',
    `When I start a journey you'd get a live map link by ${CHANNEL_DESCRIPTIONS[channel].label}, from Waylight's number, and an alert if I may need help.`,
    "You don't need the app, and you can reply STOP to it at any time.",
  ].join(' ');
}

export function IntroductionBanner(
  props: IntroductionBannerProps,
): ReactElement {
  const { shareSheet } = useAdapters();
  const sharing = useMutation({
    mutationFn: () => shareSheet.shareText(buildIntroduction(props)),
    onError: () => showToast('error', "Couldn't open sharing. Try again."),
  });
  return (
    <Banner
      tone="primary"
      icon="chatbubbles"
      title={props.isNewPerson ? 'Ask them first' : 'Have you asked them?'}
      message="Make sure they agree. Our messages come from a number they won't know."
      action={{ label: 'Send an introduction', onPress: sharing.mutate }}
    />
  );
}
