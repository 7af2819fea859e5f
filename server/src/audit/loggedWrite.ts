import { ENTITIES, writeSchema, type Entity, type Fields, type Write } from '@lahira/domain';

/** In characters of JSON. Far more than any write that the app makes. */
const MAX_WRITE_LENGTH = 32_000;
/** The longest note, were every character escaped. */
const MAX_VALUE_LENGTH = 4_002;
const KEPT_OF_LONG_TEXT = 200;

function beginningOf(text: string): string {
  return `${text.slice(0, KEPT_OF_LONG_TEXT)}…`;
}

function shortenedFields(entity: Entity, fields: Fields): Fields {
  const shortened: Fields = {};
  for (const name of Object.keys(ENTITIES[entity].schema.shape)) {
    const value = fields[name];
    if (value === undefined || JSON.stringify(value).length <= MAX_VALUE_LENGTH) {
      shortened[name] = value;
    } else if (typeof value === 'string') {
      shortened[name] = beginningOf(value);
    }
  }
  return shortened;
}

/** A write's JSON as the log keeps it. An oversized one keeps only its known fields, shortened. */
export function loggedWrite(json: string): string {
  if (json.length <= MAX_WRITE_LENGTH) {
    return json;
  }
  const write = writeSchema.safeParse(JSON.parse(json)).data;
  if (!write) {
    return JSON.stringify(beginningOf(json));
  }
  const { entity, fields, base } = write;
  return JSON.stringify({
    ...write,
    fields: shortenedFields(entity, fields),
    base: base ? shortenedFields(entity, base) : undefined,
  });
}

/** It is shortened again, because version 1 logged writes of any size. */
export function parseLoggedWrite(json: string): Write {
  return writeSchema.parse(JSON.parse(loggedWrite(json)));
}
