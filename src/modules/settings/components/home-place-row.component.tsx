import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  IconCircle,
  ListRow,
  Sheet,
} from '../../../shared/components';
import { sizes, spacing } from '../../../shared/theme';
import { useCurrentUser } from '../../auth/hooks/use-current-user.hook';
import { useUserUpdate } from '../../auth/hooks/use-user-update.hook';

export function HomePlaceRow(): ReactElement {
  const navigation = useNavigation();
  const { homePlace } = useCurrentUser();
  const userUpdate = useUserUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  function openPicker(): void {
    closeSheet();
    navigation.navigate('HomePlace');
  }

  return (
    <>
      <ListRow
        title="Home place"
        subtitle={homePlace?.label ?? 'Save it to head home in two taps'}
        leading={<IconCircle icon="home" tone="warning" />}
        hasChevron
        onPress={homePlace ? () => setIsSheetOpen(true) : openPicker}
      />
      {homePlace && (
        <Sheet label="Home place" isOpen={isSheetOpen} onClose={closeSheet}>
          <IconCircle icon="home" tone="warning" size={sizes.control} />
          <View style={styles.group}>
            <AppText role="heading" variant="title">
              {homePlace.label}
            </AppText>
            <AppText color="textSecondary">{homePlace.formatted}</AppText>
          </View>
          <View style={styles.group}>
            <Button label="Change Home place" onPress={openPicker} />
            <Button
              label="Remove Home place"
              variant="dangerSecondary"
              isLoading={userUpdate.isPending}
              onPress={() =>
                userUpdate.mutate(
                  { homePlace: null },
                  { onSuccess: closeSheet },
                )
              }
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
