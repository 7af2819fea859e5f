import { isAxiosError, type AxiosError } from 'axios';
import { z } from 'zod';
import { joinParts } from '@utils/joinParts';

// A message, a body, a header or a query can hold a name or a token. Never log them.

export interface ErrorDescription {
  /** One line for the error, then one for each of its causes. */
  chain: string[];
  /** Where the last cause was thrown. */
  frames: string[];
}

const MAX_CHAIN_LENGTH = 5;
const MAX_FRAMES = 10;
const MAX_ZOD_ISSUES = 5;

const IDENTIFIER = /^\w{1,50}$/;
const FIELD_NAME = /^[a-z][a-zA-Z0-9]{0,40}$/;
const ROUTE_WORD = /^[a-z-]*$/;
const STACK_FRAME = /^at .{1,300}:\d+:\d+\)?$/;

/** Android's driver gives no code, so the code is found from SQLite's fixed wording. */
const SQLITE_FAILURES = [
  { wording: 'database or disk is full', code: 'SQLITE_FULL' },
  { wording: 'database is locked', code: 'SQLITE_BUSY' },
  { wording: 'database disk image is malformed', code: 'SQLITE_CORRUPT' },
  { wording: 'is not a database', code: 'SQLITE_NOTADB' },
  { wording: 'disk I/O error', code: 'SQLITE_IOERR' },
  { wording: 'readonly database', code: 'SQLITE_READONLY' },
  { wording: 'open database', code: 'SQLITE_CANTOPEN' },
  { wording: 'constraint failed', code: 'SQLITE_CONSTRAINT' },
  { wording: 'no such table', code: 'SQLITE_ERROR (no such table)' },
  { wording: 'no such column', code: 'SQLITE_ERROR (no such column)' },
];

/** What may be logged of an error. */
export function describeError(error: unknown): ErrorDescription {
  const chain = causeChainOf(error);
  const rootCause = chain.filter((each) => each instanceof Error).at(-1);
  return {
    chain: chain.map(describeOne),
    // A stack starts with the message, whose lines could look like frames.
    frames: stackFrames(rootCause?.stack?.replace(rootCause.message, '')),
  };
}

function causeChainOf(error: unknown): unknown[] {
  const chain = [error];
  let current = error;
  while (current instanceof Error && current.cause && chain.length < MAX_CHAIN_LENGTH) {
    current = current.cause;
    chain.push(current);
  }
  return chain;
}

export function stackFrames(stack = ''): string[] {
  return stack
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => STACK_FRAME.test(line))
    .slice(0, MAX_FRAMES);
}

function describeOne(error: unknown): string {
  if (!(error instanceof Error)) {
    return joinParts([`Thrown ${typeof error}`, codeOf(error)], ' ');
  }
  return joinParts(
    [
      IDENTIFIER.test(error.name) ? error.name : 'Error',
      codeOf(error),
      SQLITE_FAILURES.find(({ wording }) => String(error.message).includes(wording))?.code,
      isAxiosError(error) && describeRequest(error),
      error instanceof z.ZodError && describeIssues(error),
    ],
    ' ',
  );
}

const withCodeSchema = z.object({ code: z.union([z.string().regex(IDENTIFIER), z.number()]) });

function codeOf(error: unknown): string | undefined {
  return withCodeSchema.safeParse(error).data?.code.toString();
}

/** For example "GET /cases/:id/audit HTTP 500". */
function describeRequest({ config, response }: AxiosError): string {
  const route = config?.url
    ?.replace(/\?.*/s, '')
    .split('/')
    .map((segment) => (ROUTE_WORD.test(segment) ? segment : ':id'))
    .join('/');
  return joinParts(
    [config?.method?.toUpperCase(), route, response && `HTTP ${response.status}`],
    ' ',
  );
}

/** For example "invalid_type at cases.*.age". */
function describeIssues({ issues }: z.ZodError): string {
  const described = issues.map(({ code, path }) => {
    const keys = path.map(String).map((key) => (FIELD_NAME.test(key) ? key : '*'));
    return `${code} at ${keys.length > 0 ? keys.join('.') : 'the root'}`;
  });
  return [...new Set(described)].slice(0, MAX_ZOD_ISSUES).join(', ');
}
