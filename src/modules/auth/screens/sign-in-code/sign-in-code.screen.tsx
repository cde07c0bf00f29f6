import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatPhoneNumber,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '../../../../core/domain';
import type { RootStackParamList } from '../../../../navigation/navigation.types';
import {
  AppBar,
  Button,
  FieldMessage,
  IconCircle,
  Screen,
  ScreenHeading,
} from '../../../../shared/components';
import { useIsNarrow } from '../../../../shared/hooks/use-is-narrow.hook';
import { sizes } from '../../../../shared/theme';
import { preventLineBreaks } from '../../../../shared/utils/text.util';
import { CodeInput } from '../../components/code-input.component';
import { styles } from './sign-in-code.style';
import { useSignInCodeViewModel } from './sign-in-code.view-model';

export function SignInCodeScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'SignInCode'>): ReactElement {
  const viewModel = useSignInCodeViewModel(route.params.phoneE164);
  const { code, error, needsNewCode, resendDelayS } = viewModel;
  const phoneNumber = preventLineBreaks(
    formatPhoneNumber(route.params.phoneE164),
  );
  const isNarrow = useIsNarrow();
  const isResendDelayed = resendDelayS > 0 && !needsNewCode;
  return (
    <Screen
      header={<AppBar onBack={navigation.goBack} />}
      footer={
        <>
          <Button
            label={
              isResendDelayed
                ? `Send a new code in ${resendDelayS} s`
                : 'Send a new code'
            }
            variant={needsNewCode ? 'primary' : 'link'}
            size={needsNewCode ? 'regular' : 'small'}
            isDisabled={isResendDelayed}
            isLoading={viewModel.isResending}
            onPress={viewModel.resendCode}
          />
          {!needsNewCode && (
            <Button
              label="Sign in"
              isDisabled={code.length < SIGN_IN_CODE_LENGTH}
              isLoading={viewModel.isVerifying}
              onPress={viewModel.verifyCode}
            />
          )}
        </>
      }
    >
      {!isNarrow && (
        <IconCircle icon="chatbubble-ellipses" size={sizes.control} />
      )}
      {needsNewCode ? (
        <ScreenHeading
          title="Get a new code"
          message={`We'll send it by SMS to ${phoneNumber}.`}
        />
      ) : (
        <ScreenHeading
          title="Enter your code"
          message={`We sent it by SMS to ${phoneNumber}.`}
        />
      )}
      <View style={styles.field}>
        <CodeInput
          // A remount restores the focus after a new code is sent.
          key={String(needsNewCode)}
          code={code}
          isInvalid={error !== undefined}
          isDisabled={needsNewCode}
          onChangeText={viewModel.changeCode}
        />
        <FieldMessage
          error={error}
          hint={`The code works for ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`}
        />
      </View>
    </Screen>
  );
}
