import { sql, type Migration } from 'kysely';

export const restores: Migration = {
  async up(db) {
    await sql`
      create table restores ("markedAt" timestamptz not null);

      alter table "writeLog" add column "putBackBy" uuid references users;

      alter table facilities add column "detailsChangedAt" timestamptz;

      -- A member whom a restore lost comes back as a name only, so that her entries keep it.
      alter table users
        add column "roleChangedAt" timestamptz,
        add column "profileChangedAt" timestamptz,
        alter column "authId" drop not null,
        add constraint "memberHasAccount" check ("authId" is not null or "removedAt" is not null);
    `.execute(db);
  },
};
