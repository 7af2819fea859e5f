import type { ObservationType } from '@lahira/domain';
import type { ClockMark, Stamp } from '@clock/stamp';
import type { Database, Statement } from '@services/database';

/** One field that she has changed in a form. */
export interface FormEdit {
  /** As the form names it, such as `babies.0.weightGrams`. */
  path: string;
  /** What the record held when she changed it. */
  from: unknown;
  to: unknown;
  /** For a time that the clock gave. */
  stamp?: Stamp;
}

export interface FormStart {
  begunAt: number;
  /** The clock that gave `begunAt`. */
  mark: ClockMark;
  /** As in a `Draft`. */
  begunAtVersion?: number;
}

/** A half-filled sheet, which opens again over her partograph. */
export interface UnsavedSheet {
  id: string;
  kind: ObservationType | 'oxytocin' | 'note' | 'drug' | 'birthTimes' | 'babyEnding';
  fetus?: number;
}

export interface FormRoute {
  name: string;
  params?: { caseId?: string; fetus?: number; start?: FormStart; sheet?: UnsavedSheet };
}

interface UnsavedForm {
  id: string;
  /** Where it opens again. */
  route?: FormRoute;
  edits: FormEdit[];
}

export function storeUnsavedForm(
  db: Database,
  authorId: string,
  { id, route, edits }: UnsavedForm,
): Promise<void> {
  return db.batch([
    [
      'INSERT OR REPLACE INTO unsavedForms (authorId, id, route, edits) VALUES (?, ?, ?, ?)',
      [authorId, id, route ? JSON.stringify(route) : null, JSON.stringify(edits)],
    ],
  ]);
}

export function dropUnsavedForm(authorId: string, id: string): Statement {
  return ['DELETE FROM unsavedForms WHERE authorId = ? AND id = ?', [authorId, id]];
}

export function deleteUnsavedForm(db: Database, authorId: string, id: string): Promise<void> {
  return db.batch([dropUnsavedForm(authorId, id)]);
}

export async function readUnsavedEdits(
  db: Database,
  authorId: string,
  id: string,
): Promise<FormEdit[]> {
  const [row] = await db.select<{ edits: string }>(
    'SELECT edits FROM unsavedForms WHERE authorId = ? AND id = ?',
    [authorId, id],
  );
  return row ? JSON.parse(row.edits) : [];
}

/** The screens that she left half filled, ending with the one that she last typed in. */
export async function readUnsavedScreens(db: Database, authorId: string): Promise<FormRoute[]> {
  const rows = await db.select<{ route: string }>(
    'SELECT route FROM unsavedForms WHERE authorId = ? AND route IS NOT NULL ORDER BY rowid',
    [authorId],
  );
  return rows.map(({ route }) => JSON.parse(route));
}

export async function eraseUnsavedFormsExcept(db: Database, authorIds: string[]): Promise<void> {
  const forms = await db.select<{ authorId: string; id: string }>(
    'SELECT authorId, id FROM unsavedForms',
  );
  for (const { authorId, id } of forms) {
    if (!authorIds.includes(authorId)) {
      await deleteUnsavedForm(db, authorId, id);
    }
  }
}
