import { HOUR, MAX_WAIT_SECONDS } from '@lahira/domain';

interface WaitLength {
  /** How long to ask the server to hold the next request. */
  seconds(): number;
  /** A waiting request failed after this long, although the server can be reached. */
  failedAfter(ms: number): void;
}

const MIN_SECONDS = 15;
const MARGIN_SECONDS = 2;
/** By then she may be on another network. */
const REMEMBER_FOR = HOUR;

/** Keeps a wait just shorter than what a proxy on the way allows. */
export function createWaitLength(now: () => number): WaitLength {
  let shortened: { seconds: number; until: number } | undefined;

  function seconds(): number {
    return shortened && now() < shortened.until ? shortened.seconds : MAX_WAIT_SECONDS;
  }

  function failedAfter(ms: number): void {
    const lasted = Math.floor(ms / 1000);
    if (lasted < MIN_SECONDS) {
      return;
    }
    // A request that outlasted its wait was dropped without a word, and nothing says when.
    const shorter = lasted <= seconds() ? lasted - MARGIN_SECONDS : Math.floor(seconds() / 2);
    shortened = { seconds: Math.max(shorter, MIN_SECONDS), until: now() + REMEMBER_FOR };
  }

  return { seconds, failedAfter };
}
