import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { errorCodeOf, type AppErrorCode } from '@errors/AppError';
import type { ErrorLog, ErrorSource } from '@errors/createErrorLog';

type Toast = { message: string; onUndo?(): void } | { failure: AppErrorCode };

/** What is drawn over the screens. */
export interface Overlays {
  sheets: { id: number; content: ReactNode }[];
  toast?: Toast;
  /** Goes up whenever what lies under her finger has just changed. */
  sceneChanges: number;
  /** True for a moment after each change, when taps are ignored. */
  isShielded: boolean;
  openSheet(render: (close: () => void) => ReactNode): void;
  closeAllSheets(): void;
  /** Swallows the second half of a double tap, which would land on whatever came next. */
  guardAgainstDoubleTap(): void;
  showToast(message: string, onUndo?: () => void): void;
  /** For news that must not take away her chance to undo. */
  showToastIfFree(message: string): void;
  /** Logs the error and shows it in a toast. */
  showError(error: unknown, source?: ErrorSource): void;
  hideToast(): void;
  /** On another screen, she could take it to be about another woman. */
  withdrawUndo(): void;
}

export function createOverlayStore(errorLog: ErrorLog): StoreApi<Overlays> {
  return createStore<Overlays>((set, get) => {
    const changeScene = (changes?: Partial<Overlays>) =>
      set({ ...changes, isShielded: true, sceneChanges: get().sceneChanges + 1 });
    return {
      sheets: [],
      sceneChanges: 0,
      isShielded: false,
      openSheet(render) {
        const id = get().sceneChanges;
        const close = () =>
          changeScene({ sheets: get().sheets.filter((sheet) => sheet.id !== id) });
        changeScene({
          sheets: [...get().sheets, { id, content: render(close) }],
          toast: undefined,
        });
      },
      closeAllSheets: () => set({ sheets: [] }),
      guardAgainstDoubleTap: () => changeScene(),
      showToast: (message, onUndo) => set({ toast: { message, onUndo } }),
      showToastIfFree: (message) => set({ toast: get().toast ?? { message } }),
      showError(error, source = 'action') {
        errorLog.record(source, error);
        set({ toast: { failure: errorCodeOf(error) } });
      },
      hideToast: () => set({ toast: undefined }),
      withdrawUndo() {
        const { toast } = get();
        if (toast && 'onUndo' in toast && toast.onUndo) {
          set({ toast: undefined });
        }
      },
    };
  });
}
