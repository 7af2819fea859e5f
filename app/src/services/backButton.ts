export interface BackButton {
  /** Takes Android's back button, ahead of earlier takers. Returns how to give it back. */
  take(onPress: () => void): () => void;
}
