import { sql, type Migration } from 'kysely';

const view = sql`
  create or replace view cases as
  select id, "facilityId", fields.*
  from records, jsonb_to_record(record) as fields (
    "patientName" text, mrn text, age integer, address text, bed text,
    gravida integer, para integer, abortus integer,
    "gestationWeeks" integer, "fetusCount" integer, "riskFactors" text[], "riskNotes" text,
    membranes text, "ruptureAt" timestamptz, "painsSince" timestamptz, "admittedAt" timestamptz,
    nik text, "jknNumber" text, payer text, village text, district text, regency text,
    "fatherName" text, "fatherNik" text, "fatherOccupation" text,
    "activePhaseStart" timestamptz, "alertStartDilation" numeric,
    status text, "closedAt" timestamptz, deleted boolean,
    "createdBy" uuid, "createdAt" timestamptz,
    "updatedBy" uuid, "updatedAt" timestamptz, version integer,
    "twinsFoundAt" timestamptz
  )
  where entity = 'case';
`;

export const twinsFoundAt: Migration = {
  async up(db) {
    await view.execute(db);
  },
};
