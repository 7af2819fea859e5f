import { z } from 'zod';
import type { DeviceServices } from '@services/deviceServices';
import type { UncaughtErrorKind } from '@services/uncaughtErrors';
import { APP_VERSION } from '@utils/appVersion';
import { createQueue } from '@utils/createQueue';
import { describeError, stackFrames } from './describeError';

export type ErrorSource =
  | UncaughtErrorKind
  | 'accessibility'
  | 'action'
  | 'background'
  | 'clock'
  | 'error log'
  | 'mutation'
  | `query ${string}`
  | 'reminders'
  | 'render'
  | 'sign-in'
  | 'sign-out'
  | 'start-up'
  | 'sync'
  | 'unsaved form'
  | 'wipe';

const logEntrySchema = z.object({
  source: z.string(),
  appVersion: z.string(),
  chain: z.string().array(),
  frames: z.string().array(),
  componentFrames: z.string().array(),
  firstAt: z.number(),
  lastAt: z.number(),
  count: z.number(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export interface ErrorLog {
  /** Resolves once the entry is stored. It never rejects, so callers need not wait for it. */
  record(source: ErrorSource, error: unknown, componentStack?: string): Promise<void>;
  /** The latest first. */
  read(): Promise<LogEntry[]>;
}

const KEY = 'errorLog';
export const MAX_LOG_ENTRIES = 30;

/** The log holds nothing about a patient or a user, so it is kept after sign-out. */
export function createErrorLog({
  settings,
  now,
}: Pick<DeviceServices, 'settings' | 'now'>): ErrorLog {
  const enqueue = createQueue();
  // Kept in memory too, so that a report can be shared when the phone's storage is full.
  let entries: LogEntry[] = [];

  function add(source: ErrorSource, error: unknown, componentStack?: string): void {
    const time = now();
    entries = withEntry(entries, {
      source,
      appVersion: APP_VERSION,
      ...describeError(error),
      componentFrames: stackFrames(componentStack),
      firstAt: time,
      lastAt: time,
      count: 1,
    });
  }

  async function load(): Promise<void> {
    try {
      entries = logEntrySchema.array().parse(JSON.parse((await settings.get(KEY)) ?? '[]'));
    } catch (failure) {
      add('error log', failure);
    }
  }

  enqueue(load);
  return {
    record: (source, error, componentStack) =>
      enqueue(async () => {
        try {
          add(source, error, componentStack);
          await settings.set(KEY, JSON.stringify(entries));
        } catch (failure) {
          add('error log', failure);
        }
      }),
    read: () => enqueue(async () => entries),
  };
}

/** A repeat only counts up, so that a night of failed syncs does not push out everything else. */
function withEntry(entries: LogEntry[], added: LogEntry): LogEntry[] {
  const previous = entries.find((entry) => fingerprintOf(entry) === fingerprintOf(added));
  const others = entries.filter((entry) => entry !== previous);
  const latest = previous
    ? { ...added, firstAt: previous.firstAt, count: previous.count + 1 }
    : added;
  return [latest, ...others].slice(0, MAX_LOG_ENTRIES);
}

function fingerprintOf({ source, appVersion, chain, frames }: LogEntry): string {
  return JSON.stringify([source, appVersion, chain, frames]);
}
