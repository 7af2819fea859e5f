import { OTHER_ATTENDANTS, takesAttendantName } from '@lahira/domain';
import { useWatch } from 'react-hook-form';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { describePerson } from '@text/describePerson';
import { ChoiceField } from './ChoiceField';
import { TextField } from './TextField';

const TYPED_NAMES = { attendedBy: 'attendantName', referredBy: 'referrerName' } as const;

interface Props {
  name: keyof typeof TYPED_NAMES;
  /** Where in the form the fields are, when it holds several records. */
  path?: string;
  presumed?: string;
}

/** A member, somebody else by name, or nobody. */
export function PersonFields({ name, path = '', presumed }: Props) {
  const { words } = useLocale();
  const { me, currentMembers, nameOf } = useColleagues();
  const chosen: string = useWatch({ name: path + name });
  const typedName = TYPED_NAMES[name];
  // The one who is chosen may since have left the facility.
  const options = new Set([
    me.id,
    ...currentMembers.map(({ id }) => id),
    ...OTHER_ATTENDANTS,
    chosen || (presumed ?? ''),
  ]);

  return (
    <>
      <ChoiceField
        isOptional={name === 'attendedBy'}
        name={path + name}
        presumed={presumed}
        label={words.fields[name]}
        options={[...options].filter(Boolean)}
        labelOf={(person) => describePerson(name, person, nameOf, words)}
      />
      {takesAttendantName(chosen) && (
        <TextField name={path + typedName} label={words.fields[typedName]} autoCapitalize="words" />
      )}
    </>
  );
}
