import type { PaperSize } from './documents';

export const PAPERS = ['A4', 'F4'] as const;
export type Paper = (typeof PAPERS)[number];

/** F4, 215 × 330 mm, is the usual office paper in Indonesia. */
export const PAPER_SIZES: Record<Paper, PaperSize> = {
  A4: { width: 595, height: 842 },
  F4: { width: 609, height: 935 },
};
