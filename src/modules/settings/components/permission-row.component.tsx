import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../core/interfaces/permissions.interface';
import { Badge, Icon, ListRow, WarningRow } from '../../../shared/components';
import { PERMISSION_DESCRIPTIONS } from '../../../shared/constants/permissions.constant';
import { sizes } from '../../../shared/theme';
import { buildPermissionWarning } from '../../../shared/utils/permission-warning.util';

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
  if (status !== 'granted') {
    return <WarningRow {...buildPermissionWarning(name, status, onResolve)} />;
  }
  const { label, icon } = PERMISSION_DESCRIPTIONS[name];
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

const styles = StyleSheet.create({
  icon: { width: sizes.iconCircle, alignItems: 'center' },
});
