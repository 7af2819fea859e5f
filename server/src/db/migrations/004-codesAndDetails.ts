import { sql, type Migration } from 'kysely';

export const codesAndDetails: Migration = {
  async up(db) {
    await sql`
      -- An address can have several live codes, and its wrong ones are counted in attempts.
      insert into attempts (key, count, "resetsAt")
        select 'wrongCodesByEmail:' || email, 5, "lockedUntil"
        from "signInCodes" where "lockedUntil" > now();
      delete from "signInCodes" where "codeHash" is null;
      alter table "signInCodes"
        drop column "wrongCount",
        drop column "lockedUntil",
        drop constraint "signInCodes_pkey",
        add primary key (email, "codeHash");

      alter table facilities
        add column address text,
        add column phone text,
        add column "detailsSeq" bigint not null default 0,
        add column "joinCodeExpiresAt" timestamptz not null default now() + interval '7 days';

      alter table users add column "newTo" uuid[] not null default '{}';
    `.execute(db);
  },
};
