import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../../core/api/api-error';

export interface Confirmation {
  openSheet(): void;
  /** The state props of a `ConfirmationSheet`. */
  sheetProps: {
    isOpen: boolean;
    isLoading: boolean;
    error: string | undefined;
    onConfirm(): void;
    onCancel(): void;
  };
}

/** Runs `action` once the user confirms it. After a failure the sheet stays open with the cause. */
export function useConfirmation(action: () => Promise<void>): Confirmation {
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useMutation({
    mutationFn: action,
    onSuccess: () => setIsOpen(false),
  });
  return {
    openSheet() {
      mutation.reset();
      setIsOpen(true);
    },
    sheetProps: {
      isOpen,
      isLoading: mutation.isPending,
      error: mutation.isError ? getErrorMessage(mutation.error) : undefined,
      onConfirm: mutation.mutate,
      onCancel: () => setIsOpen(false),
    },
  };
}
