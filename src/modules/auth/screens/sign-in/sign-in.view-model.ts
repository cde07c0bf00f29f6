import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { useServices } from '../../../../app/services.context';
import { getErrorMessage } from '../../../../core/api/api-error';
import { parsePhoneNumber } from '../../../../core/domain';
import { useAppSelector } from '../../../../store/hooks';
import { selectIsSessionExpired } from '../../store/session.selector';

interface SignInViewModel {
  control: Control<{ phoneNumber: string }>;
  isSessionExpired: boolean;
  isSending: boolean;
  sendCode(): void;
}

export function useSignInViewModel(): SignInViewModel {
  const navigation = useNavigation();
  const { repositories } = useServices();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { phoneNumber: '' },
  });
  const codeRequest = useMutation({
    mutationFn: repositories.account.requestCode,
    onSuccess: (_reply, phoneE164) =>
      navigation.navigate('SignInCode', { phoneE164 }),
    onError: error =>
      setError('phoneNumber', { message: getErrorMessage(error) }),
  });

  return {
    control,
    isSessionExpired: useAppSelector(selectIsSessionExpired),
    isSending: codeRequest.isPending,
    sendCode: handleSubmit(({ phoneNumber }) => {
      const result = parsePhoneNumber(phoneNumber);
      if (result.isValid && !codeRequest.isPending) {
        codeRequest.mutate(result.phoneE164);
      }
    }),
  };
}
