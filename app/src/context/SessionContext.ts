import type { Session } from '@session/openSession';
import { requiredContext } from './requiredContext';

export const [SessionContext, useSession] = requiredContext<Session>('SessionContext');
