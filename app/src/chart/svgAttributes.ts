import type { ChartColor, PathShape, TextShape } from './shapes';

export type Palette = Record<ChartColor, string>;

export function pathAttributes({ d, stroke, fill, width, isDashed }: PathShape, palette: Palette) {
  return {
    d,
    fill: fill ? palette[fill] : 'none',
    stroke: stroke ? palette[stroke] : undefined,
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: isDashed ? '3 3' : undefined,
  } as const;
}

export function textAttributes(
  { x, y, color, size, anchor, rotation }: TextShape,
  palette: Palette,
) {
  return {
    x,
    y,
    fill: palette[color],
    fontSize: size,
    textAnchor: anchor,
    transform: rotation ? `rotate(${rotation} ${x} ${y})` : undefined,
  };
}
