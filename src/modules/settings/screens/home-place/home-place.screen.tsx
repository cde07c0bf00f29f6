import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Place } from '../../../../core/api/api.types';
import { showToast } from '../../../../shared/utils/toast.util';
import { useUserUpdate } from '../../../auth/hooks/use-user-update.hook';
import { PlacePicker } from '../../../places/components/place-picker.component';

export function HomePlaceScreen(): ReactElement {
  const navigation = useNavigation();
  const userUpdate = useUserUpdate();

  function saveHomePlace(homePlace: Place): void {
    userUpdate.mutate(
      { homePlace },
      {
        onSuccess() {
          showToast('success', 'Home place saved');
          navigation.goBack();
        },
      },
    );
  }

  return (
    <PlacePicker
      title="Home place"
      onSelect={saveHomePlace}
      onClose={navigation.goBack}
    />
  );
}
