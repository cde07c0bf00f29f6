import { useNavigation } from '@react-navigation/native';
import type { Place } from '../../../../core/api/api.types';
import { showToast } from '../../../../shared/utils/toast.util';
import { useUserUpdate } from '../../../auth/hooks/use-user-update.hook';

interface HomePlaceViewModel {
  isSaving: boolean;
  saveHomePlace(homePlace: Place): void;
  closeScreen(): void;
}

export function useHomePlaceViewModel(): HomePlaceViewModel {
  const navigation = useNavigation();
  const userUpdate = useUserUpdate();

  function handleSuccess(): void {
    showToast('success', 'Home place saved');
    navigation.goBack();
  }

  return {
    isSaving: userUpdate.isPending,
    saveHomePlace(homePlace) {
      if (!userUpdate.isPending) {
        userUpdate.mutate({ homePlace }, { onSuccess: handleSuccess });
      }
    },
    closeScreen: navigation.goBack,
  };
}
