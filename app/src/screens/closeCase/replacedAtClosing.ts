import { babiesOf, changedFields, type Fields, type Labour } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { nameOfTwin } from '@text/describeBirth';
import { labelOfField } from '@text/describeField';
import { describeFieldWithNames } from '@text/describePerson';
import { joinParts } from '@utils/joinParts';
import { bornBabies, type Closing } from './closing';

/** The recorded values that closing would overwrite. One may be a colleague's that she has not seen. */
export function replacedAtClosing(
  labour: Labour,
  closing: Closing,
  locale: Locale,
  nameOf: (userId: string) => string,
): string[] {
  const { words } = locale;
  return bornBabies(closing.babies).flatMap((baby) => {
    const recorded: Fields = { ...babiesOf(labour).find(({ fetus }) => fetus === baby.fetus) };
    return Object.keys(changedFields(recorded, baby))
      .filter((name) => recorded[name] !== undefined && recorded[name] !== 'unknown')
      .map((name) =>
        joinParts([
          nameOfTwin(labour.case, baby.fetus, words),
          `${labelOfField(name, words)} (${describeFieldWithNames('birth', name, recorded[name], locale, nameOf)})`,
        ]),
      );
  });
}
