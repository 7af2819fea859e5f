import type { RangeName, TextSize } from './ranges';

export type SimpleValidationCode =
  | 'required'
  | 'invalid'
  | 'email_invalid'
  | 'code_invalid'
  | 'join_code_invalid'
  | 'nik_invalid'
  | 'jkn_number_invalid'
  | 'systolic_not_above_diastolic'
  | 'births_exceed_pregnancies'
  | 'birth_after_placenta'
  | 'birth_after_baby_check'
  | 'birth_not_recorded'
  | 'birth_is_recorded'
  | 'died_but_went_home'
  | 'only_for_live_birth'
  | 'births_out_of_order'
  | 'stillborn_with_apgar'
  | 'fewer_fetuses_than_recorded'
  | 'time_before_decision'
  | 'time_ahead'
  | 'time_before_admission'
  | 'time_after_first_entry'
  | 'time_before_birth';

/** What a schema gives as an issue's message. The app turns the code into words. */
export type ValidationCode =
  | SimpleValidationCode
  | `range:${RangeName}`
  | `unreadable:${RangeName}`
  | `step:${RangeName}`
  | `long:${TextSize}`;

/** Zod's options for a check that fails with this code, at a field if one is named. */
export function validationError(
  code: ValidationCode,
  field?: string,
): { error: string; path?: string[] } {
  return field ? { error: code, path: [field] } : { error: code };
}
