import Mustache from 'mustache';
import { widthOf, type Axis } from '@chart/axis';
import { heightOf, LABEL_WIDTH, type PlacedPanel } from '@chart/drawPanels';
import type { Shape } from '@chart/shapes';
import { pathAttributes, textAttributes, type Palette } from '@chart/svgAttributes';

/** Most clinics print in black and white, so shapes alone mark what is abnormal. */
const GREYS: Palette = {
  text: '#000',
  primary: '#000',
  danger: '#000',
  warning: '#000',
  info: '#000',
  textSecondary: '#222',
  borderStrong: '#777',
  border: '#bbb',
  surfaceSecondary: '#eee',
  primaryLight: '#f0f0f0',
  surface: '#fff',
};

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
}

function attributesOf(attributes: Record<string, string | number | undefined>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${toKebabCase(name)}="${value}"`)
    .join(' ');
}

function shapeSvg(shape: Shape): string {
  return shape.kind === 'path'
    ? `<path ${attributesOf(pathAttributes(shape, GREYS))}/>`
    : `<text ${attributesOf(textAttributes(shape, GREYS))}>${Mustache.escape(shape.text)}</text>`;
}

export function chartSvg(panels: PlacedPanel[], axis: Axis): string {
  const groups = panels.map(
    ({ top, labels, shapes }) =>
      `<g transform="translate(${LABEL_WIDTH} ${top})">${[...labels, ...shapes].map(shapeSvg).join('')}</g>`,
  );
  return `<svg viewBox="0 0 ${LABEL_WIDTH + widthOf(axis)} ${heightOf(panels)}">${groups.join('')}</svg>`;
}
