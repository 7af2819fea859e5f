import type { Assessment } from '@lahira/domain';
import { assessmentOf } from '@db/assessmentOf';
import type { LocalLabour } from '@db/localLabour';
import { useNow } from './useNow';

export { assessmentOf };

export function useAssessment(labour: LocalLabour): Assessment {
  return assessmentOf(labour, useNow());
}
