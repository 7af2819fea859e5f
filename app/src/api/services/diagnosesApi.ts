import { diagnosisSchema, type Diagnosis } from '@lahira/domain';
import { replyOf, type ApiClient } from '../client';

export function fetchDiagnoses(
  client: ApiClient,
  q: string,
  signal: AbortSignal,
): Promise<Diagnosis[]> {
  return replyOf(diagnosisSchema.array(), client.get('/diagnoses', { params: { q }, signal }));
}
