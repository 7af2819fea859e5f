import { OTHER_ATTENDANTS, takesAttendantName } from '@lahira/domain';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@components/form/ChoiceField';
import { TextField } from '@components/form/TextField';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { describeAttendant } from '@text/describeBirth';

export function AttendantFields() {
  const { words } = useLocale();
  const { me, currentMembers, nameOf } = useColleagues();
  const chosen: string = useWatch({ name: 'attendedBy' });
  // The one who is chosen may since have left the facility.
  const options = new Set([
    me.id,
    ...currentMembers.map(({ id }) => id),
    ...OTHER_ATTENDANTS,
    chosen,
  ]);

  return (
    <>
      <ChoiceField
        isOptional
        name="attendedBy"
        label={words.fields.attendedBy}
        options={[...options].filter(Boolean)}
        labelOf={(attendedBy) => describeAttendant({ attendedBy }, nameOf, words)}
      />
      {takesAttendantName(chosen) && (
        <TextField name="attendantName" label={words.fields.attendantName} autoCapitalize="words" />
      )}
    </>
  );
}
