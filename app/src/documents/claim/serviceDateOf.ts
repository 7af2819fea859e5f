/** A claim is dated by the birth, but never before she came or after she left. */
export function serviceDateOf(admittedAt: string, birthAt?: string, leftAt?: string): string {
  if (birthAt === undefined || Date.parse(birthAt) < Date.parse(admittedAt)) {
    return admittedAt;
  }
  const hadLeft = leftAt !== undefined && Date.parse(leftAt) < Date.parse(birthAt);
  return hadLeft ? leftAt : birthAt;
}
