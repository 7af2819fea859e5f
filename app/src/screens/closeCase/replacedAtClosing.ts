import { babiesOf, changedFields, twinNumberOf, type Fields, type Labour } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeField, labelOfField } from '@text/describeField';
import { joinParts } from '@utils/joinParts';
import { bornBabies, type Closing } from './closing';

/** The recorded values that closing would overwrite. One may be a colleague's that she has not seen. */
export function replacedAtClosing(labour: Labour, closing: Closing, locale: Locale): string[] {
  const { words } = locale;
  return bornBabies(closing.babies).flatMap((baby) => {
    const recorded: Fields = { ...babiesOf(labour).find(({ fetus }) => fetus === baby.fetus) };
    const twin = twinNumberOf(labour.case, baby.fetus);
    return Object.keys(changedFields(recorded, baby))
      .filter((name) => recorded[name] !== undefined && recorded[name] !== 'unknown')
      .map((name) =>
        joinParts([
          twin !== undefined && words.readings.baby(twin),
          `${labelOfField(name, words)} (${describeField('birth', name, recorded[name], locale)})`,
        ]),
      );
  });
}
