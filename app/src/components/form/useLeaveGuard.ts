import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../ui/useDialogs';

/** Asks before a filled form is dropped. Call what it returns once the form is saved and may go. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    dialogs.confirmDiscard(!isSaved.current, () => navigation.dispatch(data.action)),
  );
  return () => {
    isSaved.current = true;
  };
}
