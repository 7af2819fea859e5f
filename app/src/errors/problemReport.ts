import { toIso } from '@lahira/domain';
import { APP_VERSION } from '@utils/appVersion';
import { joinParts } from '@utils/joinParts';
import type { LogEntry } from './createErrorLog';

interface Environment {
  /** The operating system and its version. */
  system: string;
  apiUrl: string;
  now: number;
}

/** Plain text for a developer, so it is not translated. */
export function problemReport(entries: LogEntry[], { system, apiUrl, now }: Environment): string {
  const header = [
    'Lahira problem report',
    `Version: ${APP_VERSION}`,
    `System: ${system}`,
    `Server: ${apiUrl}`,
    `Phone's clock: ${toIso(now)}`,
    `Errors: ${entries.length}`,
  ].join('\n');
  return [header, ...entries.map(entryText)].join('\n\n');
}

function entryText(entry: LogEntry): string {
  const { source, appVersion, chain, frames, componentFrames, firstAt, lastAt, count } = entry;
  const lines = [
    joinParts([
      toIso(lastAt),
      source,
      `v${appVersion}`,
      count > 1 && `${count} times since ${toIso(firstAt)}`,
    ]),
    chain.join('\nCaused by: '),
    ...frames.map(indent),
  ];
  if (componentFrames.length > 0) {
    lines.push('Components:', ...componentFrames.map(indent));
  }
  return lines.join('\n');
}

function indent(line: string): string {
  return `  ${line}`;
}
