import Mustache from 'mustache';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';

export interface Fact {
  label: string;
  value: string;
  /** Boxes to tick, in place of a value. */
  ticks?: { name: string; isTicked: boolean }[];
}

export interface FactSection {
  title: string;
  facts: Fact[];
}

export function fact(label: string, value = ''): Fact {
  return { label, value };
}

export function blankLabels(facts: Fact[]): string[] {
  return facts.filter(({ value }) => !value).map(({ label }) => label);
}

const TICKS =
  '{{#ticks}}<span class="tick"><i>{{#isTicked}}X{{/isTicked}}</i>{{name}}</span>{{/ticks}}';
const FACT = `<p class="fact{{#isShort}} short{{/isShort}}"><span class="label">{{label}}</span><b{{#isBlank}} class="blank"{{/isBlank}}>{{value}}${TICKS}</b></p>`;
const FACTS = `{{#title}}<h2>{{title}}</h2>{{/title}}{{#facts.length}}<div class="facts">{{#facts}}${FACT}{{/facts}}</div>{{/facts.length}}`;

const TABLE = `<h2>{{title}}</h2><table class="ruled">
<thead><tr>{{#heads}}<th>{{.}}</th>{{/heads}}</tr></thead>
{{#rows}}<tr>{{#.}}<td>{{.}}</td>{{/.}}</tr>{{/rows}}
</table>`;

export function letterheadHtml({ name, address, phone }: DocumentData['facility']): string {
  return Mustache.render('<div class="letterhead whole"><b>{{name}}</b><p>{{contact}}</p></div>', {
    name,
    contact: joinParts([address, phone]),
  });
}

export function titleHtml(title: string, subtitle: string): string {
  return Mustache.render('<h1>{{title}}</h1><p class="centred">{{subtitle}}</p>', {
    title,
    subtitle,
  });
}

export function factsHtml({ title, facts }: FactSection): string {
  const laidOut = facts.map(({ label, value, ticks = [] }) => ({
    label,
    value,
    ticks,
    isBlank: !value && ticks.length === 0,
    // On the back sheet, two short answers share a line.
    isShort: (value + ticks.map(({ name }) => name).join('')).length <= 24,
  }));
  return Mustache.render(FACTS, { title, facts: laidOut });
}

export function tableHtml(title: string, heads: string[], rows: string[][]): string {
  return Mustache.render(TABLE, { title, heads, rows });
}
