import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Icon,
  type IconName,
} from '../../../shared/components';
import { spacing, useTheme, type Tone } from '../../../shared/theme';
import { useAppSelector } from '../../../store/hooks';
import { JourneyEta } from '../../journey/components/journey-eta.component';
import { SharingNotice } from '../../journey/components/sharing-notice.component';
import { WarningLine } from '../../journey/components/warning-line.component';
import { useAlertStatus } from '../../journey/hooks/use-alert-status.hook';
import { useSharingProblem } from '../../journey/hooks/use-sharing-problem.hook';
import type { JourneyDetails } from '../../journey/store/journey-record.model';
import { selectJourneyState } from '../../journey/store/journey.selector';
import { MODE_APPEARANCES } from '../../journey/utils/journey-mode.util';

interface OpenJourneyCardProps {
  journey: JourneyDetails;
  onOpen(): void;
}

function useHeadline({ mode }: JourneyDetails): {
  title: string;
  /** Replaces the ETA during an alert. */
  detail?: string;
  icon: IconName;
  tone: Tone;
} {
  const alert = useAlertStatus();
  const state = useAppSelector(selectJourneyState);

  if (alert) {
    return {
      ...alert,
      tone: alert.phase === 'undelivered' ? 'warning' : 'danger',
    };
  }
  return state === 'checkInPending'
    ? {
        title: 'Checking that you are OK',
        icon: 'notifications',
        tone: 'warning',
      }
    : {
        title: 'Journey in progress',
        icon: MODE_APPEARANCES[mode].icon,
        tone: 'primary',
      };
}

export function OpenJourneyCard({
  journey,
  onOpen,
}: OpenJourneyCardProps): ReactElement {
  const { title, detail, icon, tone } = useHeadline(journey);
  const problem = useSharingProblem();
  const backgroundColor = useTheme().colors[`${tone}Tint`];

  return (
    <Card>
      <View style={[styles.banner, { backgroundColor }]}>
        <Icon name={icon} color={`${tone}Text`} />
        <AppText
          role="heading"
          variant="label"
          color={`${tone}Text`}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.content}>
        {detail ? (
          <AppText variant="subtitle">{detail}</AppText>
        ) : (
          <JourneyEta journey={journey} />
        )}
        <View style={styles.sharing}>
          <SharingNotice />
          {problem && <WarningLine {...problem} />}
        </View>
        <Button
          label="Open journey"
          trailingIcon="arrow-forward"
          onPress={onOpen}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  sharing: { gap: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg },
});
