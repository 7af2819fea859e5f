import { isDripRunning } from '@lahira/domain';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import { useDialogs } from '@components/ui/useDialogs';
import type { LocalLabour } from '@db/localLabour';
import { useAction } from '@hooks/useAction';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import type { InputValues } from '@observations/inputs';
import { describeCase } from '@text/describeCase';
import { describeRecord } from '@text/describeRecord';
import { describeValidationError } from '@text/describeValidationError';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';
import { bagValuesOf, checkDraft, draftOf } from './entryDraft';
import { EntryInputs } from './EntryInputs';
import { inputsOf } from './inputs';
import { LastValue } from './LastValue';
import type { Step } from './steps';
import { TimeButton } from './TimeButton';

interface Props extends PropsWithChildren {
  labour: LocalLabour;
  step: Step;
  /** The values of the entry that she is correcting. */
  correcting?: InputValues;
  progress?: string;
  /** Undefined means now. */
  time?: number;
  onChooseTime(time?: number): void;
  onSave(values: InputValues): Promise<void>;
  onSkip?(): void;
  onClose(): void;
}

export function EntrySheet({
  labour,
  step,
  correcting,
  progress,
  time,
  onChooseTime,
  onSave,
  onSkip,
  onClose,
  children,
}: Props) {
  const locale = useLocale();
  const { words } = locale;
  const { infusions } = useAssessment(labour);
  const dialogs = useDialogs();
  const save = useAction(onSave);
  const [changes, setChanges] = useState<InputValues>({});
  const [showsError, setShowsError] = useState(false);

  const dripSoFar =
    step.kind === 'oxytocin' ? infusions.filter(({ at }) => time === undefined || at <= time) : [];
  // A measurement always starts empty, but the same bag hangs until she changes it.
  const bag = dripSoFar.filter(({ unitsPerL }) => unitsPerL !== undefined).at(-1);
  const values = { ...(correcting ?? bagValuesOf(bag ?? {}, locale.format)), ...changes };
  const inputs = inputsOf(step.kind, words);
  const checked = checkDraft(draftOf(step, values, 0), labour.case.id);
  const saveLabel =
    checked.entry && step.kind !== 'note'
      ? words.entry.save(describeRecord(checked.entry, locale))
      : words.common.save;
  const canStop = step.kind === 'oxytocin' && !correcting && isDripRunning(infusions);

  function describeError(field: string, error: string): string {
    const named =
      error === 'systolic_not_above_diastolic'
        ? undefined
        : inputs.find(({ name }) => name === field);
    const label = field === 'doseUnitsPerL' ? 'U/L' : named?.label;
    return joinParts([label, describeValidationError(error, locale)], ': ');
  }

  const footer = (
    <>
      {showsError && !checked.entry && (
        <Notice message={describeError(checked.field, checked.error)} />
      )}
      <View style={layout.columns}>
        {onSkip && <Button variant="neutral" label={words.entry.skip} onPress={onSkip} />}
        <Button
          grow
          label={saveLabel}
          onPress={() => (checked.entry ? save.run(values) : setShowsError(true))}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={joinParts([
        words.types[step.kind],
        step.fetus !== undefined && words.readings.baby(step.fetus),
      ])}
      subtitle={joinParts([progress, describeCase(labour.case, words)])}
      footer={footer}
      onClose={() => dialogs.confirmDiscard(Object.values(changes).some(Boolean), onClose)}>
      {children}
      <View style={layout.row}>
        <View style={layout.fill}>{!correcting && <LastValue labour={labour} step={step} />}</View>
        <TimeButton caseRecord={labour.case} time={time} onChoose={onChooseTime} />
      </View>
      {canStop && (
        <Button
          variant="inverse"
          icon="stop"
          label={words.entry.stopOxytocin}
          onPress={() => save.run({ dropsPerMin: '0' })}
        />
      )}
      <EntryInputs
        kind={step.kind}
        inputs={inputs}
        values={values}
        onChange={(more) => setChanges((before) => ({ ...before, ...more }))}
      />
    </Sheet>
  );
}
