export type Buzz = 'saved' | 'warning';

/** Reaches her while her eyes are on the woman. */
export interface Feedback {
  buzz(kind: Buzz): void;
  /** A screen reader says it, if one is on. */
  announce(message: string): void;
}
