import { hasMotherDied, MOTHER_CONDITIONS, OUTCOME_MODES, type Fields } from '@lahira/domain';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@components/form/ChoiceField';
import { SelectField } from '@components/form/SelectField';
import { TextField } from '@components/form/TextField';
import { TimeField } from '@components/form/TimeField';
import { Card } from '@components/ui/Card';
import { useLocale } from '@hooks/useLocale';

export function OutcomeCard() {
  const { closeCase, fields } = useLocale().words;
  const outcome: Fields = useWatch({ name: 'outcome' });

  return (
    <Card>
      <SelectField name="outcome.mode" label={closeCase.outcome} options={OUTCOME_MODES} />
      {outcome.mode !== 'died_undelivered' && (
        <ChoiceField
          isOptional
          name="outcome.motherCondition"
          label={fields.motherCondition}
          options={MOTHER_CONDITIONS}
        />
      )}
      {hasMotherDied(outcome) && (
        <>
          <TimeField name="outcome.diedAt" label={fields.diedAt} />
          <TextField name="outcome.deathCause" label={fields.deathCause} />
        </>
      )}
    </Card>
  );
}
