import { z } from 'zod';

export const timeReplySchema = z.object({ serverTime: z.iso.datetime() });
