import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDialogs } from '@components/ui/useDialogs';
import type { FormRoute } from '@db/unsavedForms';
import { useFormStart } from '@hooks/queries/useFormStart';
import { formIdOf } from '@utils/formIdOf';
import { useUnsavedForm, type UnsavedFormOptions } from './useUnsavedForm';

/** Asks before a screen's filled form is dropped, and brings it back if the app is ended. */
export function useLeaveGuard<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  { hasEdits = form.formState.isDirty, ...options }: UnsavedFormOptions = {},
) {
  const navigation = useNavigation();
  const { name, params }: FormRoute = useRoute();
  const dialogs = useDialogs();
  const isSaved = useRef(false);
  const start = useFormStart(params?.caseId);
  const { notice, forget } = useUnsavedForm(form, {
    ...options,
    hasEdits,
    id: formIdOf({ name, params }),
    route: { name, params: { ...params, start } },
  });

  usePreventRemove(hasEdits, ({ data }) =>
    dialogs.confirmDiscard(!isSaved.current, () => {
      forget();
      navigation.dispatch(data.action);
    }),
  );

  return {
    notice,
    /** Call it once the form is saved and may go. */
    allowLeaving(): void {
      isSaved.current = true;
      forget();
    },
  };
}
