import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useServices } from '../../../../app/services.context';
import { queryKeys } from '../../../../config/query-keys';
import { getErrorMessage, hasErrorCode } from '../../../../core/api/api-error';
import type {
  TrustedPerson,
  TrustedPersonInput,
} from '../../../../core/api/api.types';
import {
  type Channel,
  formatPhoneNumber,
  isolateName,
  normalizeText,
} from '../../../../core/domain';
import { describePhoneNumber } from '../../../../shared/utils/phone-number.util';
import { showToast } from '../../../../shared/utils/toast.util';

const PHONE_NUMBER_ERROR_CODES = [
  'duplicatePhoneNumber',
  'ownPhoneNumber',
  'invalidPhoneNumber',
] as const;

interface TrustedPersonFormViewModel {
  control: Control<TrustedPersonInput>;
  name: string;
  channel: Channel;
  /** The number as understood, with its country. */
  phoneNumberDescription: string | undefined;
  isDirty: boolean;
  isSaving: boolean;
  /** The person is saved or deleted. */
  isFinished: boolean;
  selectChannel(channel: Channel): void;
  focusPhoneNumber(): void;
  savePerson(): void;
  markDeleted(): void;
}

const SAVE_MUTATION_KEY = ['saveTrustedPerson'];

function getDefaultValues(
  trustedPerson: TrustedPerson | undefined,
): TrustedPersonInput {
  if (!trustedPerson) {
    return { name: '', phoneNumber: '', channel: 'whatsapp' };
  }
  const { name, phoneE164, channel } = trustedPerson;
  return { name, phoneNumber: formatPhoneNumber(phoneE164), channel };
}

function upsertPerson(
  trustedPeople: TrustedPerson[],
  savedPerson: TrustedPerson,
): TrustedPerson[] {
  return trustedPeople.some(({ id }) => id === savedPerson.id)
    ? trustedPeople.map(person =>
        person.id === savedPerson.id ? savedPerson : person,
      )
    : [...trustedPeople, savedPerson];
}

export function useTrustedPersonFormViewModel(
  trustedPerson: TrustedPerson | undefined,
): TrustedPersonFormViewModel {
  const repository = useServices().repositories.trustedPeople;
  const queryClient = useQueryClient();
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({ defaultValues: getDefaultValues(trustedPerson) });
  const [name, phoneNumber, channel] = useWatch({
    control: form.control,
    name: ['name', 'phoneNumber', 'channel'],
  });

  const saving = useMutation({
    mutationKey: SAVE_MUTATION_KEY,
    mutationFn: (input: TrustedPersonInput) =>
      trustedPerson
        ? repository.updatePerson(trustedPerson.id, input)
        : repository.addPerson(input),
    onSuccess(savedPerson) {
      queryClient.setQueryData<TrustedPerson[]>(
        queryKeys.trustedPeople,
        trustedPeople =>
          trustedPeople && upsertPerson(trustedPeople, savedPerson),
      );
      showToast(
        'success',
        trustedPerson
          ? 'Changes saved'
          : `${isolateName(savedPerson.name)} was added`,
      );
    },
    onError(error) {
      const message = getErrorMessage(error);
      if (PHONE_NUMBER_ERROR_CODES.some(code => hasErrorCode(error, code))) {
        form.setError('phoneNumber', { message }, { shouldFocus: true });
      } else {
        showToast('error', `Not saved. ${message}`);
      }
    },
  });

  return {
    control: form.control,
    name: normalizeText(name),
    channel,
    phoneNumberDescription: describePhoneNumber(phoneNumber),
    isDirty: form.formState.isDirty,
    isSaving: saving.isPending,
    isFinished: saving.isSuccess || isDeleted,
    selectChannel: value =>
      form.setValue('channel', value, { shouldDirty: true }),
    focusPhoneNumber: () => form.setFocus('phoneNumber'),
    savePerson: form.handleSubmit(input => {
      // A double tap can arrive before the render that disables the button.
      if (queryClient.isMutating({ mutationKey: SAVE_MUTATION_KEY }) === 0) {
        saving.mutate(input);
      }
    }),
    markDeleted: () => setIsDeleted(true),
  };
}
