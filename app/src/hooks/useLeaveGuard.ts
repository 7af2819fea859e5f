import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAsk } from './useAsk';

/** Asks before a filled form is dropped. Call what it returns once the form is saved and may go. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const ask = useAsk();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    ask.beforeLeaving(!isSaved.current, () => navigation.dispatch(data.action)),
  );
  return () => {
    isSaved.current = true;
  };
}
