import { numberIn, oneOf, parseNumber } from '@lahira/domain';
import { z } from 'zod';
import type { Locale, Words } from '@i18n/locale';
import { codeInput, numberInput, type EntryInput, type InputValues } from '@observations/inputs';
import { joinParts } from '@utils/joinParts';
import { refusalOf, type Refusal } from '../entryDraft';

const BAGS_ML = ['250', '500', '1000'];

const dripSchema = z.object({
  bagMl: oneOf(BAGS_ML),
  units: numberIn('oxytocinUnitsInBag'),
  dropsPerMin: numberIn('oxytocinDrops').optional(),
});

export function dripAfterBirthInputs({ entry, units }: Words): EntryInput[] {
  return [
    codeInput('bagMl', entry.bag, BAGS_ML, (ml) => `${ml} mL`),
    numberInput('units', 'oxytocinUnitsInBag', entry.units, {
      midpoint: 10,
      keys: [5, 10, 20, 30, 40],
    }),
    numberInput('dropsPerMin', 'oxytocinDrops', entry.drops, {
      caption: units.drops,
      midpoint: 30,
      keys: [10, 20, 28, 30, 40, 60],
    }),
  ];
}

/** The drip is stronger than any in labour, so it is stored as a drug with its dose. */
export function dripAsDrug(
  values: InputValues,
  { words, format }: Locale,
): { drug: InputValues } | Refusal {
  const { data, error } = dripSchema.safeParse({
    bagMl: values.bagMl,
    units: parseNumber(values.units ?? ''),
    dropsPerMin: parseNumber(values.dropsPerMin ?? ''),
  });
  if (!data) {
    return refusalOf(error);
  }
  const dose = joinParts(
    [
      `${format.number(data.units)} U/${data.bagMl} mL ${words.drugRoutes.drip}`,
      data.dropsPerMin !== undefined && `${data.dropsPerMin} ${words.units.drops}`,
      isWideOpen(values) && words.drugSheet.wideOpen.toLowerCase(),
    ],
    ', ',
  );
  return { drug: { name: words.drugs.oxytocin, dose } };
}

/** A number of drops that she enters afterwards takes its place. */
export function isWideOpen({ rate, dropsPerMin }: InputValues): boolean {
  return rate === 'wide open' && !dropsPerMin;
}
