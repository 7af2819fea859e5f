import type { Assessment } from '@lahira/domain';
import { assessmentOf } from '@db/assessmentOf';
import type { LocalLabour } from '@db/localLabour';
import { useNow } from './useNow';

// For screens that judge a whole ward, since a screen may not import from `db/`.
export { assessmentOf };

export function useAssessment(labour: LocalLabour): Assessment {
  return assessmentOf(labour, useNow());
}
