import type { FormRoute, UnsavedSheet } from '@db/unsavedForms';
import { useFormStart } from './useFormStart';

/** Where a half-filled sheet opens again if the app is ended. */
export function useSheetRoute(caseId: string, sheet?: UnsavedSheet): FormRoute {
  return { name: 'Partograph', params: { caseId, start: useFormStart(caseId), sheet } };
}
