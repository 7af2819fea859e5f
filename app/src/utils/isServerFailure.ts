/** The status that a Wi-Fi login page may have. */
const NETWORK_LOGIN_REQUIRED = 511;

/** The server or its proxy answered with a failure, so the phone is not offline. */
export function isServerFailure(httpStatus: number): boolean {
  return httpStatus >= 500 && httpStatus !== NETWORK_LOGIN_REQUIRED;
}
