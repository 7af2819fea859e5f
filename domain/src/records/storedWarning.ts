import { z } from 'zod';
import { RULE_CODES } from '../warnings/ruleCodes';

/** In the order in which warnings are listed. */
export const WARNING_STATES = ['open', 'acknowledged', 'resolved'] as const;
export type WarningState = (typeof WARNING_STATES)[number];

/** A warning as the server derived it at the case's last push. */
export const storedWarningSchema = z.object({
  id: z.string(),
  version: z.number(),
  caseId: z.string(),
  ruleCode: z.enum(RULE_CODES),
  /** An English sentence, for people who read the database. The app uses its own words. */
  message: z.string(),
  triggeredAt: z.string(),
  sourceId: z.string(),
  state: z.enum(WARNING_STATES),
  urgent: z.boolean(),
  ackBy: z.string().optional(),
  ackNote: z.string().optional(),
  /** A correction removed it. */
  deleted: z.boolean(),
});

export type StoredWarning = z.output<typeof storedWarningSchema>;
