import type { NamedValues, ObservationType } from '@lahira/domain';
import type { Locale, Words } from '@i18n/locale';
import type { EntryInput } from './inputs';

/** The types that have a graph of their own in `chart/panels/`. */
type GraphedType = 'fhr' | 'dilation' | 'descent' | 'contraction' | 'pulse' | 'bp';

/** The chart's panels that are rows of text. */
export type TextPanel = 'liquor' | 'temp' | 'urine';

export interface ChartCell {
  text: string;
  /** Of two readings in one cell, the higher priority is shown. */
  priority?: number;
  /** False where this part of an abnormal reading is itself normal. */
  canBeAbnormal?: boolean;
}

export interface ChartRow<Values> {
  panel: TextPanel;
  title(words: Words): string;
  /** Undefined leaves the cell empty. */
  cell(values: Values, locale: Locale): ChartCell | undefined;
}

/** A column of the table of checks after the birth. */
export interface CheckColumn<Values> {
  position: number;
  /** Without these, the column has the type's name and its whole value. */
  part?: {
    title(words: Words): string;
    text(values: Values, words: Words): string;
    canBeAbnormal: boolean;
  };
}

export type ObservationGroup = 'labour' | 'mother' | 'afterBirth' | 'baby';

export type Phase = 'labour' | 'afterBirth';

/** A type's position in a list, before and after the birth. Null leaves it out. */
type Positions = Record<Phase, number | null>;

/** How the app asks for, shows and draws one type of observation. */
export interface ObservationView<Values, Chart = 'graph' | 'table only' | ChartRow<Values>[]> {
  inputs(words: Words): EntryInput[];
  /** The value without its name: `144`, `3 × 45 s`, `124/82`. */
  describe(values: Values, locale: Locale): string;
  chart: Chart;
  checkColumns: CheckColumn<Values>[];
  /** When a round in labour asks for it. */
  round: 'always' | 'when due' | 'with dilation';
  inFullExam: boolean;
  /** Its heading in the sheet of all entries, which also says at what stages it is offered. */
  group: ObservationGroup;
  latestValues: Positions;
}

export type ObservationViews = {
  [Type in ObservationType]: ObservationView<
    NamedValues<Type>,
    Type extends GraphedType ? 'graph' : 'table only' | ChartRow<NamedValues<Type>>[]
  >;
};
