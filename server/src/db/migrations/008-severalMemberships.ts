import { sql, type Migration } from 'kysely';

export const severalMemberships: Migration = {
  async up(db) {
    await sql`
      drop index "users_authId_idx";
      create unique index "oneMembershipInEachFacility" on users ("authId", "facilityId")
        where "removedAt" is null;
    `.execute(db);
  },
};
