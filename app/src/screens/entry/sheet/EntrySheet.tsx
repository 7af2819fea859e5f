import { runningDripOf } from '@lahira/domain';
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
import type { InputGesture, InputValues } from '@observations/inputs';
import { describeCase } from '@text/describeCase';
import { describeRecord } from '@text/describeRecord';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';
import { BabyDrugs } from '../drugs/BabyDrugs';
import { DrugInputs } from '../drugs/DrugInputs';
import { WideOpenKey } from '../drugs/WideOpenKey';
import { EntryInputs } from './EntryInputs';
import { LastValue } from './LastValue';
import type { Step } from '../steps';
import { TimeButton } from './TimeButton';
import { useAutoSave } from './useAutoSave';
import { useEntryForm } from './useEntryForm';

interface Props extends PropsWithChildren {
  labour: LocalLabour;
  step: Step;
  /** The values of the entry that she is correcting. */
  correcting?: InputValues;
  /** What she had typed and not saved when the app was ended. */
  restored?: InputValues;
  progress?: string;
  /** Undefined means now. */
  time?: number;
  /** Given in a round or an examination, where such a value is stored at its last key. */
  needsNoSave?(step: Step, values: InputValues): boolean;
  /** Not called for values that are stored at once. */
  onChange?(values: InputValues): void;
  onChooseTime(time?: number): void;
  /** Given for a new entry. */
  onOpenDrip?(): void;
  /** A drip after the birth is saved as a drug, so the step may not be the one given. */
  onSave(step: Step, values: InputValues): Promise<void>;
  onSkip?(step: Step): Promise<void>;
  onClose(): void;
}

export function EntrySheet({
  labour,
  step,
  correcting,
  restored,
  progress,
  time,
  needsNoSave,
  onChange,
  onChooseTime,
  onOpenDrip,
  onSave,
  onSkip,
  onClose,
  children,
}: Props) {
  const locale = useLocale();
  const { words } = locale;
  const { dripChanges } = useAssessment(labour);
  const dialogs = useDialogs();
  const save = useAction(onSave);
  const [showsError, setShowsError] = useState(false);
  const form = useEntryForm(labour, step, time, correcting, restored);
  const { values, result } = form;
  const skip = useAction(async () => onSkip?.(step));
  const isRoundOrExam = needsNoSave !== undefined;
  const autoSave = useAutoSave({ step, inputs: form.inputs, needsNoSave, save: save.run });

  function change(changes: InputValues): void {
    form.change(changes);
    onChange?.({ ...values, ...changes });
  }

  function enter(changes: InputValues, gesture: InputGesture): void {
    if (save.isRunning) {
      return;
    }
    form.change(changes);
    const entered = { ...values, ...changes };
    const isBeingSaved = autoSave.afterChange(entered, gesture);
    if (!isBeingSaved) {
      onChange?.(entered);
    }
  }

  const saveLabel =
    result.entry && step.kind !== 'note'
      ? words.entry.save(describeRecord(result.entry, locale, labour.case))
      : words.common.save;
  const canStop =
    step.kind === 'oxytocin' && !correcting && runningDripOf(dripChanges) !== undefined;

  const footer = (
    <>
      {(showsError || autoSave.isHeldBack) && !result.entry && <Notice message={result.message} />}
      {autoSave.isHeldBack && result.entry && (
        <Notice isCompact message={words.entry.checkThenSave} />
      )}
      <View style={layout.columns}>
        {onSkip && (
          <Button
            variant="neutral"
            label={words.entry.skip}
            disabled={save.isRunning}
            onPress={() => dialogs.confirmDiscard(form.hasChanges, skip.run)}
          />
        )}
        <Button
          grow
          label={saveLabel}
          onPress={() =>
            result.entry ? save.run(result.step, result.values) : setShowsError(true)
          }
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
      lead={
        <>
          {children}
          <View style={layout.row}>
            <View style={layout.fill}>
              {!correcting && <LastValue labour={labour} step={step} />}
            </View>
            <TimeButton caseRecord={labour.case} time={time} onChoose={onChooseTime} />
          </View>
          {canStop && (
            <Button
              variant="inverse"
              icon="stop"
              label={words.entry.stopOxytocin}
              onPress={() => save.run(step, { dropsPerMin: '0' })}
            />
          )}
        </>
      }
      footer={footer}
      isTall={isRoundOrExam}
      onClose={() => dialogs.confirmDiscard(form.hasChanges, onClose)}>
      {step.kind === 'drug' ? (
        <DrugInputs
          labour={labour}
          values={values}
          onChange={change}
          patientChoice={form.patientChoice}
          onOpenDrip={form.isInLabour ? onOpenDrip : undefined}>
          {!correcting && <BabyDrugs labour={labour} />}
        </DrugInputs>
      ) : (
        <EntryInputs
          kind={step.kind}
          inputs={form.inputs}
          values={values}
          alignsKeys={isRoundOrExam}
          onChange={enter}
        />
      )}
      {form.isDripAfterBirth && <WideOpenKey values={values} onChange={change} />}
    </Sheet>
  );
}
