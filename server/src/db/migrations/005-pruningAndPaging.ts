import { sql, type Migration } from 'kysely';

export const pruningAndPaging: Migration = {
  async up(db) {
    await sql`
      alter table commits
        add column counter bigint not null default 0,
        add column "createdAt" timestamptz not null default now();
      -- Of the commits so far, only the latest has a known counter.
      update commits set counter = facilities.counter
        from facilities
        where facilities.id = commits."facilityId" and facilities."commitId" = commits.id;

      drop index "recordsByClosing", "recordsByCase";
      create index "recordsByCase" on records ("facilityId", "caseId", seq);
      create index "activeCases" on records ("facilityId")
        where entity = 'case' and record->>'status' = 'active';
    `.execute(db);
  },
};
