import { ENTITIES, MINUTE, toIso, type Entity, type Fields, type Write } from '@lahira/domain';
import { CASE_FIELDS } from '@lahira/domain/test/caseFields';
import { v7 as uuid } from 'uuid';

const justNow = () => toIso(Date.now());
export const minutesAgo = (minutes: number) => toIso(Date.now() - minutes * MINUTE);

export function create(entity: Entity, fields: Fields, envelope?: Partial<Write>): Write {
  const id = entity !== 'case' && ENTITIES[entity].onePerCase ? String(fields.caseId) : uuid();
  return {
    writeId: uuid(),
    entity,
    id,
    baseVersion: 0,
    caseVersion: 1,
    editedAt: justNow(),
    fields,
    ...envelope,
  };
}

export function edit({ entity, id }: Write, fields: Fields, envelope?: Partial<Write>): Write {
  return create(entity, fields, { id, baseVersion: 1, ...envelope });
}

export const admit = (fields?: Fields) =>
  create('case', { ...CASE_FIELDS, admittedAt: justNow(), ...fields });

export const observe = (caseId: string, fields?: Fields, envelope?: Partial<Write>) =>
  create(
    'observation',
    { caseId, type: 'fhr', valueNum: 140, takenAt: justNow(), ...fields },
    envelope,
  );

export const close = (caseId: string, fields?: Fields) =>
  create('outcome', { caseId, mode: 'spontaneous_vaginal', ...fields });
