import { useForm, type Control } from 'react-hook-form';
import { useCurrentUser } from './use-current-user.hook';
import { useUserUpdate } from './use-user-update.hook';

export interface NameForm {
  control: Control<{ displayName: string }>;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveName(): void;
}

export function useNameForm(onSaved?: () => void): NameForm {
  const { displayName } = useCurrentUser();
  const userUpdate = useUserUpdate();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { displayName },
  });
  return {
    control,
    isDirty: formState.isDirty,
    isSaving: userUpdate.isPending,
    isSaved: userUpdate.isSuccess,
    saveName: handleSubmit(values => {
      // The keyboard's Done key stays enabled during a save.
      if (!userUpdate.isPending) {
        userUpdate.mutate(values, { onSuccess: onSaved });
      }
    }),
  };
}
