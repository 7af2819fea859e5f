import { ERROR_STATUS, type ErrorCode } from '@lahira/domain';

/** For developers. The app shows its own words for each code. */
export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is not valid.',
  wrong_code: 'The code is wrong or has expired.',
  token_expired: 'The access token has expired.',
  unauthorized: 'Sign in again.',
  member_removed: 'This member was removed from the facility or, with hasLeft, has left it.',
  no_facility: 'Create or join a facility first.',
  coordinator_only: 'Only a coordinator may do this.',
  not_found: 'There is no such thing here.',
  wrong_join_code: 'The join code is wrong or has expired.',
  already_member: 'This session already belongs to a facility.',
  facility_exists: 'This facility is set up already. Join it with its code.',
  last_coordinator: 'A facility must keep one coordinator.',
  unknown_cursor:
    'The cursor is not known. Pull from the start, and put back what the server lacks.',
  too_large: 'The request body is too large.',
  locked: 'Five wrong codes have locked this address for 15 minutes.',
  too_many_codes: 'This address has had five unused codes in an hour.',
  too_many_requests: 'Too many requests. Try again later.',
  server_error: 'The server failed. Try again.',
  mail_slow: 'The mail server has not answered yet. The code works if it arrives.',
  mail_failed: 'The e-mail could not be sent.',
  unavailable: 'The database does not answer.',
};

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  /** Added to the reply. */
  readonly fields?: object;

  constructor(
    code: ErrorCode,
    details: { message?: string; cause?: unknown; fields?: object } = {},
  ) {
    super(details.message ?? ERROR_MESSAGES[code], { cause: details.cause });
    this.code = code;
    this.fields = details.fields;
    this.statusCode = ERROR_STATUS[code];
  }
}
