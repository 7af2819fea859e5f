import { babiesOf, BABY_CARE_FIELDS, twinNumberOf, unbornFetuses } from '@lahira/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { PersonFields } from '@components/form/PersonFields';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { BabyCareFields } from '../birth/BabyCareFields';
import { BabyEndingFields } from '../birth/BabyEndingFields';
import { BabyFields } from '../birth/BabyFields';
import { usePresumedAttendant } from '../birth/usePresumedAttendant';
import type { ClosingValues } from './closing';
import { endsUndelivered } from './outcomeSchema';

export function ClosingBabyCard({ labour, fetus }: LabourProps & { fetus: number }) {
  const { words } = useLocale();
  const index = fetus - 1;
  const path = `babies.${index}.`;
  const outcomeMode: string = useWatch({ name: 'outcome.mode' });
  const babyMode: string = useWatch({ name: `${path}mode` });
  const presumedAttendant = usePresumedAttendant(labour, outcomeMode);
  const { errors } = useFormState<ClosingValues>();

  const isUnborn = unbornFetuses(labour).includes(fetus);
  if (isUnborn && endsUndelivered(outcomeMode)) {
    return null;
  }
  const twin = twinNumberOf(labour.case, fetus);
  const isReferredOut = outcomeMode === 'referred_out';
  const mayBeUnborn = isReferredOut && isUnborn;
  const hasOwnMode = Boolean(babyMode) || babiesOf(labour).some(({ mode }) => mode);
  // The care is recorded on the baby's card, and shown here only if it no longer fits.
  const hasCareError = BABY_CARE_FIELDS.some((name) => errors.babies?.[index]?.[name]);

  return (
    <Card
      testID={`baby-${fetus}`}
      title={twin ? words.readings.baby(twin) : words.deliveryNotes.newborn}>
      {mayBeUnborn && (
        <Text variant="small" color="textSecondary">
          {words.closeCase.birthOptional}
        </Text>
      )}
      <BabyFields
        path={path}
        asksMode={isReferredOut || twin !== undefined || hasOwnMode}
        mayBeUnborn={mayBeUnborn}
      />
      <PersonFields name="attendedBy" path={path} presumed={presumedAttendant(fetus)} />
      {hasCareError && <BabyCareFields path={path} />}
      <BabyEndingFields path={path} />
    </Card>
  );
}
