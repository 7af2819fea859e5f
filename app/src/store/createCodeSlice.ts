import type { ApiClient } from '@api/client';
import { requestCode } from '@api/services/authApi';
import { errorCodeOf } from '@errors/AppError';
import type { DeviceServices } from '@services/deviceServices';
import { storeAwaitedCode, type AwaitedCode } from '@session/awaitedCode';

/** The part of the auth store that asks for a sign-in code and waits for it. */
export interface CodeSlice {
  /** Set while the sign-in screen asks for the code. */
  awaitedCode?: AwaitedCode;
  requestCode(email: string): Promise<void>;
  /** For a code that she already has. No new one is sent. */
  awaitCode(email: string): Promise<void>;
  stopAwaitingCode(): Promise<void>;
}

export function createCodeSlice(
  { keystore, now }: DeviceServices,
  publicClient: ApiClient,
  set: (state: Pick<CodeSlice, 'awaitedCode'>) => void,
): CodeSlice {
  function setAwaitedCode(awaitedCode: AwaitedCode | undefined): Promise<void> {
    set({ awaitedCode });
    return storeAwaitedCode(keystore, awaitedCode);
  }
  const awaitCode = (email: string) => setAwaitedCode({ email, askedAt: now(), isSent: false });

  return {
    async requestCode(email) {
      try {
        await requestCode(publicClient, email);
      } catch (error) {
        if (errorCodeOf(error) === 'mail_slow') {
          await awaitCode(email);
        }
        throw error;
      }
      await setAwaitedCode({ email, askedAt: now(), isSent: true });
    },
    awaitCode,
    stopAwaitingCode: () => setAwaitedCode(undefined),
  };
}
