import { MINUTE } from '@lahira/domain';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { KeyValueStore } from '@services/keyValueStore';

export const PIN_LENGTH = 4;

interface StoredPin {
  salt: string;
  iterations: number;
  hash: string;
  /** Wrong tries since the last right one. */
  wrongTries: number;
  /** By the phone's uptime, which setting the clock does not move. */
  triedAtUptime: number;
}

/** By e-mail address, so that one PIN serves all her workplaces. */
export type Pins = Record<string, StoredPin>;

const KEY = 'pins';
/** About a quarter of a second on a cheap phone. See docs/figures.md. */
const ITERATIONS = 800;
const TRIES_WITHOUT_WAIT = 5;
const FIRST_WAIT = 30_000;
/** Longer would keep a midwife who mistyped from a labour. */
const LONGEST_WAIT = 5 * MINUTE;

function hashOf(pin: string, salt: string, iterations: number): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: iterations }));
}

export function toStoredPin(pin: string): StoredPin {
  const salt = bytesToHex(randomBytes(16));
  const hash = hashOf(pin, salt, ITERATIONS);
  return { salt, iterations: ITERATIONS, hash, wrongTries: 0, triedAtUptime: 0 };
}

export function isRightPin(pin: string, { salt, iterations, hash }: StoredPin): boolean {
  return hashOf(pin, salt, iterations) === hash;
}

/** Milliseconds until she may try again. */
export function waitLeft({ wrongTries, triedAtUptime }: StoredPin, uptime: number): number {
  if (wrongTries < TRIES_WITHOUT_WAIT) {
    return 0;
  }
  const wait = Math.min(FIRST_WAIT * 2 ** (wrongTries - TRIES_WITHOUT_WAIT), LONGEST_WAIT);
  return Math.max(0, triedAtUptime + wait - uptime);
}

export async function readPins(keystore: KeyValueStore, uptime: number): Promise<Pins> {
  const pins: Pins = JSON.parse((await keystore.get(KEY)) ?? '{}');
  for (const pin of Object.values(pins)) {
    // After a reboot the uptime is lower than it was, and the wait begins again.
    pin.triedAtUptime = Math.min(pin.triedAtUptime, uptime);
  }
  return pins;
}

export function storePins(keystore: KeyValueStore, pins: Pins): Promise<void> {
  return Object.keys(pins).length > 0
    ? keystore.set(KEY, JSON.stringify(pins))
    : keystore.remove(KEY);
}
