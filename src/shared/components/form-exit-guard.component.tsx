import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmationSheet } from './confirmation-sheet.component';

interface FormExitGuardProps {
  isDirty: boolean;
  isSaved: boolean;
}

/** Leaves the screen once `isSaved`, and until then asks before typed text is discarded. */
export function FormExitGuard({
  isDirty,
  isSaved,
}: FormExitGuardProps): ReactElement {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    setExitAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ConfirmationSheet
      isOpen={exitAction !== null}
      isDestructive
      icon="create"
      title="Discard your changes?"
      message="What you typed hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => exitAction && navigation.dispatch(exitAction)}
      onCancel={() => setExitAction(null)}
    />
  );
}
