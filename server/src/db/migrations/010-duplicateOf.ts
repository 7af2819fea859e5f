import { sql, type Migration } from 'kysely';

const views = sql`
  create or replace view observations as
  select id, "facilityId", "caseId", fields.*
  from records, jsonb_to_record(record) as fields (
    type text, "takenAt" timestamptz,
    "valueNum" numeric, "valueNum2" numeric, code text, code2 text, fetus integer,
    "entryNumber" integer, "phoneId" text, "separateFrom" uuid[],
    deleted boolean, late boolean,
    "recordedBy" uuid, "createdAt" timestamptz,
    "updatedBy" uuid, "updatedAt" timestamptz, version integer,
    "duplicateOf" uuid
  )
  where entity = 'observation';

  create or replace view medications as
  select id, "facilityId", "caseId", fields.*
  from records, jsonb_to_record(record) as fields (
    kind text, name text, "givenAt" timestamptz,
    "doseUnitsPerL" numeric, "bagMl" integer, "dropsPerMin" integer, dose text,
    "entryNumber" integer, "phoneId" text, "separateFrom" uuid[],
    deleted boolean, late boolean,
    "recordedBy" uuid, "createdAt" timestamptz,
    "updatedBy" uuid, "updatedAt" timestamptz, version integer,
    "duplicateOf" uuid
  )
  where entity = 'medication';
`;

export const duplicateOf: Migration = {
  async up(db) {
    await views.execute(db);
  },
};
