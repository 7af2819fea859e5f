import { babiesOf, changedFields, type Entity, type Fields, type Labour } from '@lahira/domain';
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

  function describeReplaced(entity: Entity, recorded: Fields, answers: Fields): string[] {
    return Object.keys(changedFields(recorded, answers))
      .filter((name) => recorded[name] !== undefined && recorded[name] !== 'unknown')
      .map((name) => {
        const value = describeFieldWithNames(entity, name, recorded[name], locale, nameOf);
        return `${labelOfField(name, words)} (${value})`;
      });
  }

  const ofBabies = bornBabies(closing.babies).flatMap((baby) => {
    const recorded = babiesOf(labour).find(({ fetus }) => fetus === baby.fetus);
    return describeReplaced('birth', { ...recorded }, baby).map((replaced) =>
      joinParts([nameOfTwin(labour.case, baby.fetus, words), replaced]),
    );
  });
  return [...describeReplaced('case', { ...labour.case }, closing.admission), ...ofBabies];
}
