import { runningInfusion } from '@lahira/domain';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import type { LocalLabour } from '@db/localLabour';
import { useAction } from '@hooks/useAction';
import { useAsk } from '@hooks/useAsk';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { describeProblem } from '@i18n/describeProblem';
import { describeRecord } from '@i18n/describeRecord';
import { describeWoman } from '@i18n/describeWoman';
import { joinParts } from '@i18n/joinParts';
import { layout } from '@theme/layout';
import { EntryInputs } from './EntryInputs';
import { inputsOf, type Typed } from './inputs';
import { LastValue } from './LastValue';
import { checkDraft, draftOf } from './readEntry';
import type { Step } from './steps';
import { TimeButton } from './TimeButton';

interface Props extends PropsWithChildren {
  labour: LocalLabour;
  step: Step;
  /** The values of the entry that she is correcting. */
  correcting?: Typed;
  progress?: string;
  /** Undefined means now. */
  time?: number;
  onChooseTime(time?: number): void;
  onSave(typed: Typed): Promise<void>;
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
  const { infusions } = useJudgement(labour);
  const ask = useAsk();
  const save = useAction(onSave);
  const [changes, setChanges] = useState<Typed>({});
  const [wasRefused, setWasRefused] = useState(false);

  const typed = { ...correcting, ...changes };
  const inputs = inputsOf(step.kind, words);
  const checked = checkDraft(draftOf(step, typed, 0), labour.case.id);
  const readBack =
    checked.entry && step.kind !== 'note'
      ? words.entry.save(describeRecord(checked.entry, locale))
      : words.common.save;
  const canStop = step.kind === 'oxytocin' && !correcting && runningInfusion(infusions, Infinity);

  function describeRefusal(field: string, problem: string): string {
    const named =
      problem === 'systolic_not_above_diastolic'
        ? undefined
        : inputs.find(({ name }) => name === field);
    const label = field === 'doseUnitsPerL' ? 'U/L' : named?.label;
    return joinParts([label, describeProblem(problem, locale)], ': ');
  }

  const footer = (
    <>
      {wasRefused && !checked.entry && (
        <Notice message={describeRefusal(checked.field, checked.problem)} />
      )}
      <View style={layout.columns}>
        {onSkip && <Button tone="neutral" label={words.entry.skip} onPress={onSkip} />}
        <Button
          grows
          label={readBack}
          onPress={() => (checked.entry ? save.run(typed) : setWasRefused(true))}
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
      subtitle={joinParts([progress, describeWoman(labour.case, words)])}
      footer={footer}
      onClose={() => ask.beforeLeaving(Object.values(changes).some(Boolean), onClose)}>
      {children}
      <View style={layout.row}>
        <View style={layout.fill}>{!correcting && <LastValue labour={labour} step={step} />}</View>
        <TimeButton patient={labour.case} time={time} onChoose={onChooseTime} />
      </View>
      {canStop && (
        <Button
          tone="inverse"
          icon="stop"
          label={words.entry.stopOxytocin}
          onPress={() => save.run({ dropsPerMin: '0' })}
        />
      )}
      <EntryInputs
        kind={step.kind}
        inputs={inputs}
        typed={typed}
        onChange={(more) => setChanges((before) => ({ ...before, ...more }))}
      />
    </Sheet>
  );
}
