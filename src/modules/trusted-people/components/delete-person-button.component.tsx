import type { ReactElement } from 'react';
import { useServices } from '../../../app/services.context';
import { queryKeys } from '../../../config/query-keys';
import type { TrustedPerson } from '../../../core/api/api.types';
import { isolateName } from '../../../core/domain';
import { Button, ConfirmationSheet } from '../../../shared/components';
import { useConfirmation } from '../../../shared/hooks/use-confirmation.hook';
import { showToast } from '../../../shared/utils/toast.util';

interface DeletePersonButtonProps {
  trustedPerson: TrustedPerson;
  onDeleted(): void;
}

export function DeletePersonButton({
  trustedPerson,
  onDeleted,
}: DeletePersonButtonProps): ReactElement {
  const { repositories, queryClient } = useServices();
  const name = isolateName(trustedPerson.name);
  const { openSheet, sheetProps } = useConfirmation(async () => {
    await repositories.trustedPeople.deletePerson(trustedPerson.id);
    queryClient.setQueryData<TrustedPerson[]>(
      queryKeys.trustedPeople,
      trustedPeople =>
        trustedPeople?.filter(({ id }) => id !== trustedPerson.id),
    );
    showToast('success', `${name} was removed`);
    onDeleted();
  });
  return (
    <>
      <Button
        label="Remove person"
        icon="trash-outline"
        variant="dangerSecondary"
        onPress={openSheet}
      />
      <ConfirmationSheet
        {...sheetProps}
        isDestructive
        icon="person-remove"
        title={`Remove ${name}?`}
        message="They won't get your journeys or alerts any more, and any live link they have stops working. We won't tell them."
        confirmLabel="Remove"
        cancelLabel="Keep"
      />
    </>
  );
}
