import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { readLabour } from '@db/readLabour';

/** For an action that needs the labour as it stands after its own save, before the next render. */
export function useReadLabour(caseId: string): () => Promise<LocalLabour | undefined> {
  const { db } = useSession();
  return () => readLabour(db, caseId);
}
