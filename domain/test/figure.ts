import { figureOf } from '../src/quality/figures';
import { qualityOf } from '../src/quality/qualityOf';
import { closing, labourWith } from './labours';

/** One figure of a labour with these entries, closed at 16:00. */
export function figure(name, entries, midwifeId?) {
  return figureOf(name, [qualityOf(labourWith(...entries, closing('16:00')))], midwifeId);
}
