import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle, ListRow } from '../../../shared/components';
import { createThemedStyles, radii } from '../../../shared/theme';
import { useCurrentUser } from '../../auth/hooks/use-current-user.hook';
import { useUserUpdate } from '../../auth/hooks/use-user-update.hook';

export function SelfieDefaultRow(): ReactElement {
  const styles = useStyles();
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
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      disabled={userUpdate.isPending}
      onPress={() => userUpdate.mutate({ selfieDefault: !isOn })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
