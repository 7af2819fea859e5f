import { MINUTE } from '@lahira/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '@services/deviceServices';
import { isRightPin, readPins, storePins, toStoredPin, waitLeft, type Pins } from '@session/pin';
import { createQueue } from '@utils/createQueue';

/** What the lock screen asks for, and of whom. */
export type LockPrompt =
  | { asks: 'pin' | 'new_pin' | 'new_workplace'; email: string }
  | { asks: 'sign_in'; email?: string };

export interface LockState {
  pins: Pins;
  isLocked: boolean;
  /** Set while the lock screen asks for something other than the PIN of the person in front. */
  prompt?: LockPrompt;
  /** The phone's uptime when someone with a PIN left the app. */
  awaySince?: number;
  load(): Promise<void>;
  hasPin(email?: string): boolean;
  choosePin(email: string, pin: string): Promise<void>;
  removePin(email: string): Promise<void>;
  /** False for a wrong PIN, and for any PIN while she must wait. */
  checkPin(email: string, pin: string): Promise<boolean>;
  lock(): void;
  unlock(): void;
  /** After a sign-in code. Someone who gave one in place of her PIN chooses a new PIN. */
  unlockByEmail(email: string): void;
  ask(prompt: LockPrompt | undefined): void;
  goAway(): void;
  comeBack(): void;
}

const LOCK_AFTER = 5 * MINUTE;

export function createLockStore({ keystore, uptime }: DeviceServices): StoreApi<LockState> {
  const enqueue = createQueue();

  return createStore<LockState>((set, get) => {
    async function savePins(pins: Pins): Promise<void> {
      await storePins(keystore, pins);
      set({ pins });
    }

    async function checkPin(email: string, pin: string): Promise<boolean> {
      const { pins } = get();
      const stored = pins[email];
      if (!stored || waitLeft(stored, uptime()) > 0) {
        return false;
      }
      const afterWrongTries = (wrongTries: number) => ({
        ...pins,
        [email]: { ...stored, wrongTries, triedAtUptime: uptime() },
      });
      // Counted before it is checked, so that ending the app cannot undo a wrong try.
      await storePins(keystore, afterWrongTries(stored.wrongTries + 1));
      const isRight = isRightPin(pin, stored);
      await savePins(afterWrongTries(isRight ? 0 : stored.wrongTries + 1));
      return isRight;
    }

    return {
      pins: {},
      isLocked: false,
      load: async () => set({ pins: await readPins(keystore, uptime()) }),
      hasPin: (email) => email !== undefined && email in get().pins,
      choosePin: (email, pin) =>
        enqueue(() => savePins({ ...get().pins, [email]: toStoredPin(pin) })),
      removePin: (email) =>
        enqueue(() => {
          const pins = { ...get().pins };
          delete pins[email];
          return savePins(pins);
        }),
      checkPin: (email, pin) => enqueue(() => checkPin(email, pin)),
      lock() {
        const { prompt } = get();
        // Someone who is signing in may have been away for her code, and has no PIN to give.
        set({ isLocked: true, prompt: prompt?.asks === 'sign_in' ? prompt : undefined });
      },
      unlock: () => set({ isLocked: false, prompt: undefined }),
      unlockByEmail(email) {
        const hasForgottenPin = get().prompt?.asks === 'sign_in' && get().hasPin(email);
        set({ isLocked: false, prompt: hasForgottenPin ? { asks: 'new_pin', email } : undefined });
      },
      ask: (prompt) => set({ prompt }),
      goAway: () => set({ awaySince: get().awaySince ?? uptime() }),
      comeBack() {
        const { awaySince, lock } = get();
        if (awaySince !== undefined && uptime() - awaySince >= LOCK_AFTER) {
          lock();
        }
        set({ awaySince: undefined });
      },
    };
  });
}
