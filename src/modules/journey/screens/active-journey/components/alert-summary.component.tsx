import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, IconCircle } from '../../../../../shared/components';
import { useAnnouncement } from '../../../../../shared/hooks/use-announcement.hook';
import { useIsNarrow } from '../../../../../shared/hooks/use-is-narrow.hook';
import { spacing } from '../../../../../shared/theme';
import { useAppSelector } from '../../../../../store/hooks';
import { selectIsOffline } from '../../../../sync/store/sync.selector';
import type { AlertStatus } from '../../../hooks/use-alert-status.hook';
import { selectIsAtDestinationDuringAlert } from '../../../store/progress.selector';

export function AlertSummary({ alert }: { alert: AlertStatus }): ReactElement {
  const isNarrow = useIsNarrow();
  const isOffline = useAppSelector(selectIsOffline);
  const isAtDestination = useAppSelector(selectIsAtDestinationDuringAlert);
  const isUndelivered = alert.phase === 'undelivered';
  useAnnouncement(alert.title);

  return (
    <>
      <View style={styles.header}>
        <IconCircle
          icon={alert.icon}
          tone={isUndelivered ? 'warning' : 'alert'}
        />
        <View style={styles.text}>
          <AppText role="heading" variant={isNarrow ? 'subtitle' : 'title'}>
            {alert.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {alert.detail}
          </AppText>
        </View>
      </View>
      {isUndelivered && (
        <AppText color="textSecondary">
          {isOffline && 'You have no internet connection. '}A text from your own
          phone may still get through.
        </AppText>
      )}
      {isAtDestination && (
        <Banner
          tone="primary"
          icon="flag"
          title="Have you arrived?"
          message="The alert stays on until you say so below."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
