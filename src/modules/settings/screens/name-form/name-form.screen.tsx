import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  AppBar,
  Button,
  FormExitGuard,
  Illustration,
  Screen,
} from '../../../../shared/components';
import { NameField } from '../../../auth/components/name-field.component';
import { useNameForm } from '../../../auth/hooks/use-name-form.hook';

export function NameFormScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useNameForm();
  return (
    <Screen
      header={<AppBar title="Edit your name" onClose={navigation.goBack} />}
      footer={
        <Button
          label="Save"
          isLoading={form.isSaving}
          onPress={form.saveName}
        />
      }
    >
      <Illustration name="greeting" />
      <NameField form={form} />
      <FormExitGuard isDirty={form.isDirty} isSaved={form.isSaved} />
    </Screen>
  );
}
