/** A claim is dated by the birth, unless she came only after it or has not given birth. */
export function serviceDateOf(admittedAt: string, birthAt?: string): string {
  const isBornSince = birthAt !== undefined && Date.parse(birthAt) > Date.parse(admittedAt);
  return isBornSince ? birthAt : admittedAt;
}
