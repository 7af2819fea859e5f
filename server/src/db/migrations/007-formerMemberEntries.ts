import { writeSchema } from '@lahira/domain';
import { sql, type Migration } from 'kysely';

const tables = sql`
  alter table "writeLog" add column "sentBy" uuid references users;

  alter table users add column "hasLeft" boolean not null default false;

  create table "formerMemberEntries" (
    position bigint primary key,
    "authorId" uuid not null references users,
    "sessionId" text not null
  );
  create index on "formerMemberEntries" ("authorId");
`;

export const formerMemberEntries: Migration = {
  async up(db) {
    await tables.execute(db);

    const { rows } = await sql<{ position: number; write: string }>`
      select position, write from "writeLog" where result->>'reason' = 'member_removed'
    `.execute(db);
    const readable = rows.filter(({ write }) => writeSchema.safeParse(JSON.parse(write)).success);
    // Version 1 did not log the session, so her id stands for it.
    await sql`
      insert into "formerMemberEntries"
      select position, "userId", "userId"::text from "writeLog"
      where position = any(${readable.map(({ position }) => position)})
    `.execute(db);
  },
};
