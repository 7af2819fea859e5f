import { sql, type Migration } from 'kysely';

/** Every query names one facility, so every index starts with it. */
const indexes = sql`
  alter table records drop constraint records_pkey;
  alter table records add primary key ("facilityId", id, entity);

  drop index "records_caseId_idx";
  create index "recordsByCase" on records ("facilityId", "caseId");

  alter table "writeLog" drop constraint "writeLog_writeId_facilityId_key";
  alter table "writeLog" add constraint "writeIdIsUnique" unique ("facilityId", "writeId");

  drop index "writeLog_caseId_idx";
  create index "writeLogByCase" on "writeLog" ("facilityId", "caseId");
`;

const constraints = sql`
  drop index "records_facilityId_seq_idx";

  alter table records
    add constraint "seqIsUnique" unique ("facilityId", seq),
    add constraint "entityIsKnown" check (entity in (
      'case', 'observation', 'medication', 'birth', 'referral', 'deliveryNotes', 'outcome',
      'reopening', 'acknowledgement', 'note', 'handover', 'warning'
    )),
    add constraint "recordIsObject" check (jsonb_typeof(record) = 'object'),
    add constraint "mergeIsObject" check (jsonb_typeof(merge) = 'object');
`;

const appendOnlyLog = sql`
  create function "refuseWriteLogChange"() returns trigger language plpgsql as $$
    begin
      raise exception 'The write log is append-only: % is not allowed', tg_op;
    end
  $$;

  create trigger "writeLogIsAppendOnly" before update or delete or truncate on "writeLog"
    for each statement execute function "refuseWriteLogChange"();
`;

const views = sql`
  create view cases as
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
    "updatedBy" uuid, "updatedAt" timestamptz, version integer
  )
  where entity = 'case';

  create view observations as
  select id, "facilityId", "caseId", fields.*
  from records, jsonb_to_record(record) as fields (
    type text, "takenAt" timestamptz,
    "valueNum" numeric, "valueNum2" numeric, code text, code2 text, fetus integer,
    "entryNumber" integer, "phoneId" text, "separateFrom" uuid[],
    deleted boolean, late boolean,
    "recordedBy" uuid, "createdAt" timestamptz,
    "updatedBy" uuid, "updatedAt" timestamptz, version integer
  )
  where entity = 'observation';

  create view medications as
  select id, "facilityId", "caseId", fields.*
  from records, jsonb_to_record(record) as fields (
    kind text, name text, "givenAt" timestamptz,
    "doseUnitsPerL" numeric, "bagMl" integer, "dropsPerMin" integer, dose text,
    "entryNumber" integer, "phoneId" text, "separateFrom" uuid[],
    deleted boolean, late boolean,
    "recordedBy" uuid, "createdAt" timestamptz,
    "updatedBy" uuid, "updatedAt" timestamptz, version integer
  )
  where entity = 'medication';

  create view warnings as
  select id, "facilityId", "caseId", fields.*
  from records, jsonb_to_record(record) as fields (
    "ruleCode" text, message text, "triggeredAt" timestamptz, "sourceId" uuid,
    state text, urgent boolean, "ackBy" uuid, "ackNote" text,
    deleted boolean, version integer
  )
  where entity = 'warning';

  create view births as
  select id, "facilityId", "caseId", fields.*
  from records, jsonb_to_record(record) as fields (
    fetus integer, "birthAt" timestamptz, mode text, "liveBirth" boolean, "babySex" text,
    "weightGrams" integer, "lengthCm" numeric, "headCm" numeric,
    apgar1 integer, apgar5 integer, apgar10 integer, resuscitation text[],
    "imdAt" timestamptz, "vitaminKAt" timestamptz,
    "eyeOintmentAt" timestamptz, "hepatitisBAt" timestamptz,
    "referredAt" timestamptz, "referralCause" text, destination text, "acceptedBy" text,
    escort text, "referredBy" text, "referrerName" text,
    "lastFeedAt" timestamptz, "babyTreatment" text, "diedAt" timestamptz, "deathCause" text,
    "attendedBy" text, "attendantName" text,
    "babyName" text, "childNumber" integer, "letterNumber" text,
    "recordedAtClosing" boolean, deleted boolean, late boolean,
    "recordedBy" uuid, "createdAt" timestamptz,
    "updatedBy" uuid, "updatedAt" timestamptz, version integer
  )
  where entity = 'birth';

  create view handovers as
  select id, "facilityId", "caseId", fields.*
  from records, jsonb_to_record(record) as fields (
    step text, "offeredTo" uuid, note text, follows uuid,
    "recordedBy" uuid, "createdAt" timestamptz
  )
  where entity = 'handover';

  create view outcomes as
  select
    outcome."facilityId", outcome."caseId", fields.*, "firstBaby".*,
    outcome.record->>'icdCode' as "finalIcdCode",
    coalesce(outcome.record->>'icdTitle', outcome.record->>'diagnosisText') as "finalDiagnosis",
    coalesce(referral.record->>'referralReason', referral.record->>'suggestedReason') as "referralReason",
    referral.record->>'icdCode' as "icdCode",
    referral.record->>'icdTitle' as "icdTitle",
    referral.record->>'destination' as destination
  from records outcome
  cross join jsonb_to_record(outcome.record) as fields (
    mode text, "motherCondition" text, "diedAt" timestamptz, "deathCause" text,
    "diagnosisText" text, "closingNumber" integer, "careEndedAt" timestamptz,
    "recordedBy" uuid, "createdAt" timestamptz, "updatedAt" timestamptz, version integer
  )
  left join lateral (
    select "birthAt", "babySex", "weightGrams", apgar1, apgar5
    from births
    where births."facilityId" = outcome."facilityId"
      and births."caseId" = outcome."caseId"
      and not births.deleted
    order by births.fetus
    limit 1
  ) "firstBaby" on true
  left join records referral
    on referral."facilityId" = outcome."facilityId"
    and referral.id = outcome."caseId"
    and referral.entity = 'referral'
  where outcome.entity = 'outcome';
`;

export const viewsAndConstraints: Migration = {
  async up(db) {
    await indexes.execute(db);
    await constraints.execute(db);
    await appendOnlyLog.execute(db);
    await views.execute(db);
  },
};
