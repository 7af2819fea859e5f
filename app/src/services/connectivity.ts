export interface Connectivity {
  /** Calls the listener with the current state and with each change. Returns an unsubscribe function. */
  watch(listener: (isOnline: boolean) => void): () => void;
}
