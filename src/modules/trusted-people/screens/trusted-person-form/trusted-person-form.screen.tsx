import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CHANNELS } from '../../../../core/domain';
import type { RootStackParamList } from '../../../../navigation/navigation.types';
import {
  AppBar,
  AppText,
  Banner,
  Button,
  ChoiceGroup,
  FormExitGuard,
  FormField,
  Screen,
} from '../../../../shared/components';
import { CHANNEL_DESCRIPTIONS } from '../../../../shared/constants/channels.constant';
import {
  nameRules,
  phoneNumberRules,
} from '../../../../shared/utils/form-rules.util';
import { PHONE_NUMBER_PLACEHOLDER } from '../../../../shared/utils/phone-number.util';
import { AvatarPreview } from '../../components/avatar-preview.component';
import { DeletePersonButton } from '../../components/delete-person-button.component';
import { IntroductionBanner } from '../../components/introduction-banner.component';
import { styles } from './trusted-person-form.style';
import { useTrustedPersonFormViewModel } from './trusted-person-form.view-model';

const CHANNEL_LABEL = 'Send their messages by';
const CHANNEL_CHOICES = CHANNELS.map(value => ({
  value,
  ...CHANNEL_DESCRIPTIONS[value],
}));

export function TrustedPersonFormScreen({
  navigation,
  route,
}: NativeStackScreenProps<
  RootStackParamList,
  'TrustedPersonForm'
>): ReactElement {
  const trustedPerson = route.params?.trustedPerson;
  const viewModel = useTrustedPersonFormViewModel(trustedPerson);
  return (
    <Screen
      header={
        <AppBar
          title={trustedPerson ? 'Edit person' : 'Add a person'}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Save"
          isLoading={viewModel.isSaving}
          onPress={viewModel.savePerson}
        />
      }
    >
      <AvatarPreview name={viewModel.name} trustedPerson={trustedPerson} />
      {trustedPerson?.optedOut && (
        <Banner
          tone="warning"
          icon="notifications-off"
          title="They replied STOP"
          message="They get none of your messages, not even alerts, until they send START to the same number."
        />
      )}
      <FormField
        control={viewModel.control}
        name="name"
        rules={nameRules}
        label="Name"
        icon="person-outline"
        placeholder="Like Mum or Jo"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={viewModel.focusPhoneNumber}
      />
      <FormField
        control={viewModel.control}
        name="phoneNumber"
        rules={phoneNumberRules}
        label="Phone number"
        icon="call-outline"
        placeholder={PHONE_NUMBER_PLACEHOLDER}
        hint={
          viewModel.phoneNumberDescription ??
          'Type or paste it, with the country code.'
        }
        inputMode="tel"
        autoComplete="off"
      />
      <View style={styles.field}>
        <AppText variant="captionStrong" color="textSecondary">
          {CHANNEL_LABEL}
        </AppText>
        <ChoiceGroup
          label={CHANNEL_LABEL}
          choices={CHANNEL_CHOICES}
          value={viewModel.channel}
          onChange={viewModel.selectChannel}
        />
      </View>
      {!trustedPerson?.optedOut && (
        <IntroductionBanner
          name={viewModel.name}
          channel={viewModel.channel}
          isNewPerson={!trustedPerson}
        />
      )}
      {trustedPerson && (
        <DeletePersonButton
          trustedPerson={trustedPerson}
          onDeleted={viewModel.markDeleted}
        />
      )}
      <FormExitGuard
        isDirty={viewModel.isDirty}
        isSaved={viewModel.isFinished}
      />
    </Screen>
  );
}
