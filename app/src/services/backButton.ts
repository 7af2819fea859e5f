export interface BackButton {
  /** Handles Android's back button in place of earlier handlers. Returns an unsubscribe function. */
  intercept(onPress: () => void): () => void;
}
