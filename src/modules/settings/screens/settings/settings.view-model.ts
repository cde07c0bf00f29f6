import { useNavigation } from '@react-navigation/native';
import { formatPhoneNumber } from '../../../../core/domain';
import { usePermissions } from '../../../../shared/hooks/use-permissions.hook';
import { useAppSelector } from '../../../../store/hooks';
import { useCurrentUser } from '../../../auth/hooks/use-current-user.hook';
import { selectIsOffline } from '../../../sync/store/sync.selector';

interface SettingsViewModel {
  displayName: string;
  phoneNumber: string;
  isOffline: boolean;
  hasCameraPermission: boolean;
  editName(): void;
  openPrivacy(): void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const navigation = useNavigation();
  const { displayName, phoneE164 } = useCurrentUser();
  return {
    displayName,
    phoneNumber: formatPhoneNumber(phoneE164),
    isOffline: useAppSelector(selectIsOffline),
    hasCameraPermission: usePermissions().statuses?.camera === 'granted',
    editName: () => navigation.navigate('NameForm'),
    openPrivacy: () => navigation.navigate('Privacy'),
  };
}
