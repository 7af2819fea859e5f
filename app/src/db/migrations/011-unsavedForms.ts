import type { Statement } from '@services/database';

export async function unsavedForms(): Promise<Statement[]> {
  return [
    [
      `CREATE TABLE unsavedForms (
        authorId TEXT NOT NULL,
        id TEXT NOT NULL,
        route TEXT,
        edits TEXT NOT NULL,
        PRIMARY KEY (authorId, id)
      )`,
      [],
    ],
  ];
}
