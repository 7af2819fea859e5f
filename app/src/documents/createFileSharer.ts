import { MINUTE } from '@lahira/domain';
import type { DeviceServices } from '@services/deviceServices';
import type { SharedFile } from '@services/documents';
import { createQueue } from '@utils/createQueue';

export type FileSharer = (createFile: () => Promise<SharedFile>) => Promise<void>;

/** The receiving app reads the file only after the share sheet has closed. */
const KEEP_FOR = 10 * MINUTE;

/** Shares one file at a time, and clears it from the phone afterwards. */
export function createFileSharer(
  { files, sharing }: Pick<DeviceServices, 'files' | 'sharing'>,
  onError: (error: unknown) => void,
): FileSharer {
  const enqueue = createQueue();
  let clearTimer: ReturnType<typeof setTimeout> | undefined;

  return async (createFile) => {
    clearTimeout(clearTimer);
    try {
      await sharing.shareFile(await enqueue(createFile));
    } finally {
      clearTimeout(clearTimer);
      clearTimer = setTimeout(() => enqueue(() => files.clear()).catch(onError), KEEP_FOR);
    }
  };
}
