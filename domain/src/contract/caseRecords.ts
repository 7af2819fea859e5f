import { z } from 'zod';

/** Every record of one case. Like a pull, it keeps what a newer release has added. */
export const caseRecordsSchema = z.object({
  serverTime: z.iso.datetime(),
  records: z.array(
    z.object({
      entity: z.string(),
      record: z.looseObject({ id: z.string(), version: z.number() }),
    }),
  ),
});
export type CaseRecords = z.output<typeof caseRecordsSchema>;
