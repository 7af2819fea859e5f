import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { errorCodeOf, type AppErrorCode } from '@errors/AppError';
import type { ErrorLog, ErrorSource } from '@errors/createErrorLog';

type Toast = { message: string; onUndo?(): void } | { failure: AppErrorCode };

/** What is drawn over the screens. */
export interface Overlays extends OverlayActions {
  sheets: { id: number; content: ReactNode }[];
  toast?: Toast;
  /** How often taps have been blocked. Each new block restarts the timer that ends it. */
  tapBlockCount: number;
  /** True for a moment after a sheet opens or closes. */
  areTapsBlocked: boolean;
  /** The case whose paper notes she is copying in a sheet. */
  copiedCaseId?: string;
}

export interface OverlayActions {
  setCopiedCase(caseId?: string): void;
  openSheet(render: (close: () => void) => ReactNode): void;
  closeAllSheets(): void;
  /** Blocks taps briefly, so that the second tap of a double tap does not hit the next screen. */
  guardAgainstDoubleTap(): void;
  showToast(message: string, onUndo?: () => void): void;
  /** Never replaces a toast, which may be offering Undo. */
  showToastIfNoneShown(message: string): void;
  /** Logs the error and shows it in a toast. */
  showError(error: unknown, source?: ErrorSource): void;
  hideToast(): void;
  /** Called on navigation, since on another screen Undo could seem to be about another case. */
  hideUndoToast(): void;
}

export function createOverlayStore(errorLog: ErrorLog): StoreApi<Overlays> {
  let lastSheetId = 0;
  return createStore<Overlays>((set, get) => {
    const blockTaps = () => set({ areTapsBlocked: true, tapBlockCount: get().tapBlockCount + 1 });
    return {
      sheets: [],
      tapBlockCount: 0,
      areTapsBlocked: false,
      openSheet(render) {
        lastSheetId += 1;
        const id = lastSheetId;
        function close(): void {
          set({ sheets: get().sheets.filter((sheet) => sheet.id !== id) });
          blockTaps();
        }
        set({ sheets: [...get().sheets, { id, content: render(close) }], toast: undefined });
        blockTaps();
      },
      setCopiedCase: (copiedCaseId) => set({ copiedCaseId }),
      closeAllSheets: () => set({ sheets: [] }),
      guardAgainstDoubleTap: blockTaps,
      showToast: (message, onUndo) => set({ toast: { message, onUndo } }),
      showToastIfNoneShown: (message) => set({ toast: get().toast ?? { message } }),
      showError(error, source = 'action') {
        errorLog.record(source, error);
        set({ toast: { failure: errorCodeOf(error) } });
      },
      hideToast: () => set({ toast: undefined }),
      hideUndoToast() {
        const { toast } = get();
        if (toast && 'onUndo' in toast && toast.onUndo) {
          set({ toast: undefined });
        }
      },
    };
  });
}
