import { assessLabour } from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import type { Draft } from '@db/saveDrafts';
import type { DocumentData } from '@documents/documentData';
import { useReadLabour } from '@hooks/queries/useReadLabour';
import { useSave } from '@hooks/queries/useSave';
import { useDocumentData } from '@hooks/useDocumentData';
import { useServices } from '@hooks/useServices';

/** Saves any change, and gives the case as it then stands, a colleague's latest entries included. */
export function useSaveLetter(
  shown: LocalLabour,
): (draft: Draft, ...others: Draft[]) => Promise<DocumentData> {
  const documentData = useDocumentData(shown);
  const readLabour = useReadLabour(shown.case.id);
  const { save } = useSave(shown.case.id);
  const services = useServices();

  return async (draft, ...others) => {
    if (Object.keys(draft.fields).length > 0) {
      await save(draft, ...others);
    }
    const labour = (await readLabour()) ?? shown;
    const now = services.now();
    const assessment = assessLabour(labour, now, labour.withServerCopies);
    return { ...documentData, labour, assessment, now };
  };
}
