import { MINUTE } from '@lahira/domain';
import type { DeviceServices } from '@services/deviceServices';
import type { SharedFile } from '@services/documents';
import { createQueue } from '@utils/createQueue';

export type FileSharer = (make: () => Promise<SharedFile>) => Promise<void>;

/** The app that she picked reads the file only after the share sheet has closed. */
const KEEP_FOR = 10 * MINUTE;

/** Shares one file at a time, and clears it from the phone afterwards. */
export function createFileSharer(
  { files, sharing }: Pick<DeviceServices, 'files' | 'sharing'>,
  report: (error: unknown) => void,
): FileSharer {
  const enqueue = createQueue();
  let clearing: ReturnType<typeof setTimeout> | undefined;

  return async (make) => {
    clearTimeout(clearing);
    try {
      await sharing.shareFile(await enqueue(make));
    } finally {
      clearTimeout(clearing);
      clearing = setTimeout(() => enqueue(() => files.clear()).catch(report), KEEP_FOR);
    }
  };
}
