import { diagnosisSchema, type Diagnosis } from '@lahira/domain';
import { parseReply, type ApiClient } from '../client';

export function fetchDiagnoses(
  client: ApiClient,
  q: string,
  signal: AbortSignal,
): Promise<Diagnosis[]> {
  return parseReply(diagnosisSchema.array(), client.get('/diagnoses', { params: { q }, signal }));
}
