import { useMutation } from '@tanstack/react-query';
import { parseDigits } from 'libphonenumber-js';
import { useState } from 'react';
import { useServices } from '../../../../app/services.context';
import { getErrorMessage, hasErrorCode } from '../../../../core/api/api-error';
import { SIGN_IN_CODE_LENGTH } from '../../../../core/domain';
import { showToast } from '../../../../shared/utils/toast.util';
import { useResendCountdown } from '../../hooks/use-resend-countdown.hook';

interface SignInCodeViewModel {
  code: string;
  error: string | undefined;
  /** The code expired or has no tries left. */
  needsNewCode: boolean;
  isVerifying: boolean;
  isResending: boolean;
  resendDelayS: number;
  changeCode(text: string): void;
  verifyCode(): void;
  resendCode(): void;
}

function isCodeUnusable(error: unknown): boolean {
  return (
    hasErrorCode(error, 'codeExpired') || hasErrorCode(error, 'tooManyTries')
  );
}

export function useSignInCodeViewModel(phoneE164: string): SignInCodeViewModel {
  const { adapters, repositories, session } = useServices();
  const [code, setCode] = useState('');
  const { remainingS, restartCountdown } = useResendCountdown();

  const verification = useMutation({
    mutationFn: (enteredCode: string) => session.signIn(phoneE164, enteredCode),
    onError(error) {
      adapters.haptics.playFeedback('error');
      if (hasErrorCode(error, 'wrongCode') || isCodeUnusable(error)) {
        setCode('');
      }
    },
  });

  const codeRequest = useMutation({
    mutationFn: () => repositories.account.requestCode(phoneE164),
    onSuccess() {
      setCode('');
      verification.reset();
      restartCountdown();
      showToast('success', 'We sent you a new code.');
    },
    onError: error => showToast('error', getErrorMessage(error)),
  });

  function changeCode(text: string): void {
    const digits = parseDigits(text).slice(0, SIGN_IN_CODE_LENGTH);
    if (verification.isPending || digits === code) {
      return;
    }
    setCode(digits);
    verification.reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate(digits);
    }
  }

  return {
    code,
    error: verification.isError
      ? getErrorMessage(verification.error)
      : undefined,
    needsNewCode: isCodeUnusable(verification.error),
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    resendDelayS: remainingS,
    changeCode,
    verifyCode: () => verification.mutate(code),
    resendCode: codeRequest.mutate,
  };
}
