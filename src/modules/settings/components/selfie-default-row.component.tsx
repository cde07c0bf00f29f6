import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { IconCircle, ListRow } from '../../../shared/components';
import { useTheme } from '../../../shared/theme';
import { useCurrentUser } from '../../auth/hooks/use-current-user.hook';
import { useUserUpdate } from '../../auth/hooks/use-user-update.hook';

/** The whole row is the control; the `Switch` only displays its value. */
export function SelfieDefaultRow(): ReactElement {
  const { colors } = useTheme();
  const { selfieDefault } = useCurrentUser();
  const userUpdate = useUserUpdate();
  const isOn = userUpdate.isPending
    ? userUpdate.variables.selfieDefault
    : selfieDefault;
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title="Arrival selfie"
      subtitle="Open the camera when I arrive"
      leading={<IconCircle icon="camera" />}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.onFill}
            trackColor={{ false: colors.controlBorder, true: colors.primary }}
          />
        </View>
      }
      disabled={userUpdate.isPending}
      onPress={() => userUpdate.mutate({ selfieDefault: !isOn })}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
