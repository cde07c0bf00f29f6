import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../core/interfaces/permissions.interface';
import {
  AppText,
  Badge,
  Icon,
  IconCircle,
  ListRow,
} from '../../../shared/components';
import { PERMISSION_DESCRIPTIONS } from '../../../shared/constants/permissions.constant';
import { sizes } from '../../../shared/theme';

interface PermissionRowProps {
  name: PermissionName;
  status: PermissionStatus;
  onResolve(): void;
}

export function PermissionRow({
  name,
  status,
  onResolve,
}: PermissionRowProps): ReactElement {
  const { label, icon, missingTitle, consequence, requestLabel } =
    PERMISSION_DESCRIPTIONS[name];
  if (status === 'granted') {
    return (
      <ListRow
        title={label}
        leading={
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        }
        badge={<Badge label="On" tone="success" />}
      />
    );
  }
  return (
    <ListRow
      title={missingTitle}
      subtitle={
        <>
          <AppText variant="caption" color="textMuted">
            {consequence}
          </AppText>
          <AppText variant="label" color="primaryText">
            {status === 'blocked' ? 'Open Settings' : requestLabel}
          </AppText>
        </>
      }
      leading={<IconCircle icon={icon} tone="warning" />}
      style={styles.missingRow}
      onPress={onResolve}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: sizes.iconCircle, alignItems: 'center' },
  missingRow: { alignItems: 'flex-start' },
});
