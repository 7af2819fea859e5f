import { compact } from '../compact';
import { storedFindingSchema, type StoredFinding } from '../records/storedFinding';
import { MINUTE, toIso } from '../time';

/** A finding under the names that version 1 stored. */
export type Version1Finding = Record<string, string | number | undefined>;

const NUMBER_FIELDS: Record<string, string> = {
  bpm: 'valueNum',
  count: 'valueNum',
  systolic: 'valueNum',
  celsius: 'valueNum',
  cm: 'valueNum',
  fingersFromNavel: 'valueNum',
  ml: 'valueNum',
  seconds: 'valueNum2',
  diastolic: 'valueNum2',
  fetus: 'fetus',
  score: 'score',
};

const TEXT_FIELDS: Record<string, string> = {
  id: 'sourceId',
  type: 'type',
  code: 'code',
  offScale: 'code',
  grade: 'code',
  tone: 'code',
  protein: 'code',
  acetone: 'code2',
};

/** Undefined for one that is malformed, which version 1 did not check. */
export function upgradeFinding(old: Version1Finding): StoredFinding | undefined {
  const fields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(old)) {
    if (name === 'at' || name === 'since') {
      fields[name] = /^-?\d{1,15}$/.test(String(value)) ? toIso(Number(value)) : undefined;
    } else if (name === 'lag') {
      fields.lagMinutes = Number(value) / MINUTE;
    } else if (name === 'ml' && old.type === 'blood_total') {
      fields.ml = Number(value);
    } else if (NUMBER_FIELDS[name]) {
      fields[NUMBER_FIELDS[name]] = Number(value);
    } else if (TEXT_FIELDS[name]) {
      fields[TEXT_FIELDS[name]] = String(value);
    }
  }
  return storedFindingSchema.safeParse(fields).data;
}

/** An acknowledgement listed each finding as text: `at=1799290800000 bpm=100 fetus=1 id=… type=fhr`. */
export function upgradeSeen(seen: string[]): StoredFinding[] {
  const parse = (text: string) =>
    Object.fromEntries(text.split(' ').map((pair) => pair.split('=')));
  return compact(seen.map((text) => upgradeFinding(parse(text))));
}

export function isVersion1Seen(seen: unknown): seen is string[] {
  return Array.isArray(seen) && seen.every((finding) => typeof finding === 'string');
}
