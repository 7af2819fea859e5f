import type { PaperSize } from './documents';

export const PAPERS = ['A4', 'F4'] as const;
export type Paper = (typeof PAPERS)[number];

/** F4, 215 × 330 mm, is the usual office paper in Indonesia. */
export const PAPER_SIZES: Record<Paper, PaperSize> = {
  A4: { width: 595, height: 842 },
  F4: { width: 609, height: 935 },
};

/** In points. iOS takes no margin from `@page`, and Android ignores this one. */
export const IOS_MARGIN = 20;

/** WebKit prints a CSS pixel as 0.8 pt, where Android prints it as 0.75 pt. */
export const IOS_ENLARGEMENT = 0.8 / 0.75;

/** What fits on a page on iOS, in CSS points. Android uses it too, so both break pages alike. */
export function usableArea({ width, height }: PaperSize): PaperSize {
  const usable = (length: number) => Math.floor((length - 2 * IOS_MARGIN) / IOS_ENLARGEMENT);
  return { width: usable(width), height: usable(height) };
}
