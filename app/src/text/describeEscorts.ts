import { declaredEscortsOf, type Labour } from '@lahira/domain';

/** What the letter says of her escort where nobody has typed one. It may be empty. */
export function describeEscorts(labour: Labour, nameOf: (userId: string) => string): string {
  return declaredEscortsOf(labour).map(nameOf).join(', ');
}
