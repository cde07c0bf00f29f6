import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { isolateName, parseName } from '../../../core/domain';
import { FormField } from '../../../shared/components';
import { nameRules } from '../../../shared/utils/form-rules.util';
import type { NameForm } from '../hooks/use-name-form.hook';

export function NameField({ form }: { form: NameForm }): ReactElement {
  const result = parseName(
    useWatch({ control: form.control, name: 'displayName' }),
  );
  return (
    <FormField
      control={form.control}
      name="displayName"
      rules={nameRules}
      label="Your name"
      icon="person-outline"
      hint={
        result.isValid
          ? `Your messages will start “${isolateName(result.name)} set off for…”`
          : 'A first name or nickname is enough.'
      }
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={form.saveName}
    />
  );
}
