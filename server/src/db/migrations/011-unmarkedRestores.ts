import { sql, type Migration } from 'kysely';

export const unmarkedRestores: Migration = {
  async up(db) {
    await sql`alter table restores alter column "markedAt" drop not null`.execute(db);
  },
};
