import { pullInto, SARI } from './oldSqlite';
import { DATABASE_NAME, renderApp } from './renderApp';

export const DEWI = {
  id: '00000000-0000-4000-8000-0000000000de',
  name: 'Dewi',
  role: 'midwife',
  removed: false,
};

/** Sari's Case List at 10:00, with no signal, in a facility that also has this colleague. */
export function onWard(entries, { colleague = DEWI, laterEntries = [] } = {}) {
  return renderApp({
    entries,
    laterEntries,
    prepare: async ({ databases }) =>
      pullInto(await databases.open(DATABASE_NAME), [], {
        members: [{ ...SARI, removed: false }, colleague],
      }),
  });
}
