import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrustedPerson } from '../../../core/api/api.types';
import { Avatar, IconCircle } from '../../../shared/components';
import { useIsNarrow } from '../../../shared/hooks/use-is-narrow.hook';
import { useTrustedPeople } from '../hooks/use-trusted-people.hook';

const AVATAR_SIZE = 76;

interface AvatarPreviewProps {
  /** The name being typed. */
  name: string;
  trustedPerson: TrustedPerson | undefined;
}

/** The avatar as the list will show it. */
export function AvatarPreview({
  name,
  trustedPerson,
}: AvatarPreviewProps): ReactElement | null {
  const { data: trustedPeople = [] } = useTrustedPeople();
  const index = trustedPerson
    ? trustedPeople.findIndex(({ id }) => id === trustedPerson.id)
    : trustedPeople.length;
  if (useIsNarrow()) {
    return null;
  }
  return (
    <View style={styles.frame}>
      {name ? (
        <Avatar
          name={name}
          index={index}
          isMuted={trustedPerson?.optedOut}
          size={AVATAR_SIZE}
        />
      ) : (
        <IconCircle icon="person-add" size={AVATAR_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center' } });
