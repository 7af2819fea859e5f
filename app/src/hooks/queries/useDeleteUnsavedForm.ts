import { useSession } from '@context/SessionContext';
import { deleteUnsavedForm } from '@db/unsavedForms';

export function useDeleteUnsavedForm(): (id: string) => Promise<void> {
  const { db, user } = useSession();
  return (id) => deleteUnsavedForm(db, user.id, id);
}
