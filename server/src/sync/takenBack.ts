import {
  applyChanges,
  changesOf,
  isSameValue,
  type Entity,
  type Fields,
  type Write,
} from '@lahira/domain';
import type { MergeState, UnseenEdit } from '../db/tables';
import type { Answers } from './firstAnswers';
import type { StoredRecord } from './PushRecords';

type UnseenEdits = Record<string, UnseenEdit>;

/** The colleague's edit that an earlier write of hers met, if her phone still lacked it. */
function stillUnseen(name: string, write: Write, sessionId: string | undefined, merge: MergeState) {
  const unseen = merge.fieldEdits?.[name]?.unseen;
  const isHers = unseen !== undefined && unseen.sessionId === sessionId;
  return isHers && write.baseVersion < unseen.version ? unseen : undefined;
}

/** For each field of the write, a colleague's edit of it that her phone did not have. */
export function unseenEditsOf(
  write: Write,
  sessionId: string,
  stored?: StoredRecord<Entity>,
): UnseenEdits {
  const { fields, base, baseVersion } = write;
  if (!stored || !base) {
    return {};
  }
  const current: Fields = { ...stored.record };
  const edits: UnseenEdits = {};
  for (const name of Object.keys(fields)) {
    const last = stored.merge.fieldEdits?.[name];
    const known = stillUnseen(name, write, sessionId, stored.merge);
    if (known) {
      edits[name] = known;
    } else if (last && last.version > baseVersion && last.sessionId !== sessionId) {
      edits[name] = { sessionId, version: last.version, began: base[name], theirs: current[name] };
    }
  }
  return edits;
}

export function rememberUnseen(edits: UnseenEdits, merge: MergeState): MergeState {
  const fieldEdits = { ...merge.fieldEdits };
  for (const [name, last] of Object.entries(fieldEdits)) {
    if (name in edits) {
      fieldEdits[name] = { ...last, unseen: edits[name] };
    }
  }
  return { fieldEdits };
}

/** Where she takes back her own change, the colleague's value that she never saw stands again. */
export function restoredFields(
  write: Write,
  sessionId: string | undefined,
  merge: MergeState,
): Fields {
  // A change between live birth and stillbirth clears fields too, and takes nothing back.
  if ('liveBirth' in write.fields) {
    return {};
  }
  const restored: Fields = {};
  for (const [name, hers] of Object.entries(write.fields)) {
    const unseen = stillUnseen(name, write, sessionId, merge);
    if (!unseen) {
      continue;
    }
    if (isSameValue(hers, unseen.began)) {
      restored[name] = unseen.theirs;
    } else if (Array.isArray(unseen.theirs)) {
      const theirs = { [name]: unseen.theirs };
      const herTicks = { ...write, fields: { [name]: hers }, base: { [name]: unseen.began } };
      restored[name] = applyChanges(theirs, changesOf(herTicks, theirs))[name];
    }
  }
  return restored;
}

/** A colleague has replaced the answer that she takes back, so only theirs is left to clear. */
export function clearsReplacedAnswer({ seen, hers, standing }: Answers): boolean {
  return hers === null && !isSameValue(seen, standing);
}
