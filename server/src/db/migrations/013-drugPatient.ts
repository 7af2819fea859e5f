import { sql, type Migration } from 'kysely';

const view = sql`
  create or replace view medications as
  select id, "facilityId", "caseId", fields.*
  from records, jsonb_to_record(record) as fields (
    kind text, name text, "givenAt" timestamptz,
    "doseUnitsPerL" numeric, "bagMl" integer, "dropsPerMin" integer, dose text,
    "entryNumber" integer, "phoneId" text, "separateFrom" uuid[],
    deleted boolean, late boolean,
    "recordedBy" uuid, "createdAt" timestamptz,
    "updatedBy" uuid, "updatedAt" timestamptz, version integer,
    "duplicateOf" uuid, patient integer
  )
  where entity = 'medication';
`;

export const drugPatient: Migration = {
  async up(db) {
    await view.execute(db);
  },
};
