import { sql, type Migration } from 'kysely';

export const firstTables: Migration = {
  async up(db) {
    await sql`
      create table accounts (
        id uuid primary key default gen_random_uuid(),
        email text not null unique
      );

      create table "signInCodes" (
        email text primary key,
        "codeHash" text,
        "expiresAt" timestamptz not null,
        "wrongCount" integer not null default 0,
        "lockedUntil" timestamptz
      );

      create table attempts (
        key text primary key,
        count integer not null,
        "resetsAt" timestamptz not null
      );
      create index on attempts ("resetsAt");

      create table facilities (
        id uuid primary key default gen_random_uuid(),
        name text not null,
        type text not null,
        "timeZone" text not null,
        "joinCode" text not null unique,
        "createdAt" timestamptz not null,
        counter bigint not null default 0,
        "commitId" text not null default ''
      );

      create table commits (
        "facilityId" uuid not null references facilities,
        id text not null,
        primary key ("facilityId", id)
      );

      create table users (
        id uuid primary key default gen_random_uuid(),
        "authId" uuid not null references accounts,
        "facilityId" uuid not null references facilities,
        name text not null,
        "regNumber" text,
        role text not null check (role in ('midwife', 'coordinator')),
        "createdAt" timestamptz not null,
        "removedAt" timestamptz,
        "lastSyncAt" timestamptz,
        seq bigint not null
      );
      create unique index on users ("authId") where "removedAt" is null;
      create index on users ("facilityId", seq);

      create table sessions (
        id text primary key,
        "authId" uuid not null references accounts,
        "userId" uuid references users,
        "refreshHash" text not null unique,
        "lastUsedAt" timestamptz not null
      );

      create table records (
        "facilityId" uuid not null references facilities,
        entity text not null,
        id uuid not null,
        "caseId" uuid not null,
        seq bigint not null,
        record jsonb not null,
        merge jsonb not null,
        primary key (id, entity, "facilityId")
      );
      create index on records ("facilityId", seq);
      create index on records ("caseId");
      create index "recordsByClosing" on records ("facilityId", seq) where entity = 'outcome';
      create index "recordsByAdmission" on records ("facilityId", (record->>'admittedAt'))
        where entity = 'case';
      create index "recordsByBirth" on records ("facilityId", (record->>'birthAt'))
        where entity = 'birth';

      -- The write is text because jsonb refuses a NUL and half an emoji.
      create table "writeLog" (
        position bigint generated always as identity primary key,
        "facilityId" uuid not null references facilities,
        "writeId" uuid,
        "caseId" uuid,
        "userId" uuid not null references users,
        "editedAt" timestamptz not null,
        "receivedAt" timestamptz not null,
        write text not null,
        before jsonb,
        result jsonb not null,
        late boolean not null,
        unique ("writeId", "facilityId")
      );
      create index on "writeLog" ("caseId");
    `.execute(db);
  },
};
