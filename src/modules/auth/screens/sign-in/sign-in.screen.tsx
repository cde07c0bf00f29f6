import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../../core/domain';
import {
  AppText,
  Button,
  Card,
  FormField,
  InlineIcon,
  Logo,
  Screen,
  ScreenHeading,
  StreetScene,
} from '../../../../shared/components';
import { useAnnouncement } from '../../../../shared/hooks/use-announcement.hook';
import { useIsNarrow } from '../../../../shared/hooks/use-is-narrow.hook';
import { phoneNumberRules } from '../../../../shared/utils/form-rules.util';
import { PHONE_NUMBER_PLACEHOLDER } from '../../../../shared/utils/phone-number.util';
import { DirectContactActions } from '../../../journey/components/direct-contact-actions.component';
import { styles } from './sign-in.style';
import { useSignInViewModel } from './sign-in.view-model';

const BENEFITS = [
  {
    icon: 'navigate-outline',
    text: 'Location is shared only during a journey',
  },
  { icon: 'lock-closed-outline', text: 'We never read your address book' },
  { icon: 'heart-outline', text: 'Free, with no ads' },
] as const;

function SignedOutNotice(): ReactElement {
  const title = 'You were signed out';
  useAnnouncement(title);
  return (
    <ScreenHeading
      title={title}
      message="Sign in with the same number. Until then, Waylight can't share your location or send your alerts."
    />
  );
}

function Introduction(): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <>
      {!isNarrow && (
        <Card>
          <StreetScene height={140} />
        </Card>
      )}
      <ScreenHeading
        title={"Someone's with you all\u00A0the\u00A0way there."}
        message="Share a journey with people you trust. They don't need the app."
      />
    </>
  );
}

function BenefitList(): ReactElement {
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <InlineIcon name={icon} textVariant="body" color="primaryText" />
          <AppText color="textSecondary" style={styles.benefitText}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { control, isSessionExpired, isSending, sendCode } =
    useSignInViewModel();
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button
          label="Send code"
          trailingIcon="arrow-forward"
          isLoading={isSending}
          onPress={sendCode}
        />
      }
    >
      <View style={styles.brand}>
        <Logo size={40} />
        <AppText aria-hidden variant="title">
          Waylight
        </AppText>
      </View>
      {isSessionExpired ? <SignedOutNotice /> : <Introduction />}
      <FormField
        control={control}
        name="phoneNumber"
        rules={phoneNumberRules}
        label="Your phone number"
        icon="call-outline"
        placeholder={PHONE_NUMBER_PLACEHOLDER}
        hint={`We'll text you a ${SIGN_IN_CODE_LENGTH}-digit code.`}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={sendCode}
      />
      <DirectContactActions />
      {!isSessionExpired && <BenefitList />}
    </Screen>
  );
}
