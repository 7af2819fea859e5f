export interface Connectivity {
  /** Tells the listener the state soon, and again whenever it changes. Returns how to stop. */
  watch(listener: (isOnline: boolean) => void): () => void;
}
