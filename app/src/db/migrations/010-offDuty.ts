import type { Statement } from '@services/database';

export async function offDuty(): Promise<Statement[]> {
  return [['CREATE TABLE offDuty (userId TEXT PRIMARY KEY NOT NULL)', []]];
}
