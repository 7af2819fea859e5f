import { open } from 'node:fs/promises';
import { parseLoggedAccess, type MemberAccess } from '../facility/accessLog';

export interface ApiLog {
  firstLineAt: number;
  lastLineAt: number;
  access: MemberAccess[];
}

/** Matches within a line, since a log collector may add its own text around ours. */
const LOGGED_TIME = /\{"level":\d+,"time":(\d+),/;

export async function readApiLog(file: string): Promise<ApiLog> {
  let firstLineAt = Infinity;
  let lastLineAt = 0;
  const access: MemberAccess[] = [];
  for await (const line of (await open(file)).readLines()) {
    const time = LOGGED_TIME.exec(line)?.[1];
    if (time) {
      firstLineAt = Math.min(firstLineAt, Number(time));
      lastLineAt = Math.max(lastLineAt, Number(time));
    }
    const logged = parseLoggedAccess(line);
    if (logged) {
      access.push(logged);
    }
  }
  if (lastLineAt === 0) {
    throw new Error(`${file} holds no line of the API's log. Is it compressed?`);
  }
  return { firstLineAt, lastLineAt, access };
}
