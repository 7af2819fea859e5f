import { OUTCOME_MODES, RULE_CODES } from '@lahira/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { Sheet } from '@components/ui/Sheet';
import { useDialogs } from '@components/ui/useDialogs';
import type { HistoryChoices } from '@db/historyChoices';
import { useLocale } from '@hooks/useLocale';
import type { Words } from '@i18n/locale';
import { describeCode } from '@text/describeCode';
import { layout } from '@theme/layout';

interface Props {
  choices: HistoryChoices;
  onChange(choices: HistoryChoices): void;
}

interface Question {
  name: keyof HistoryChoices;
  label: string;
  options: readonly string[];
  labels: Record<string, string>;
}

function questionsOf({
  closeCase,
  codes,
  entities,
  historyFilter,
  rules,
  warnings,
}: Words): Question[] {
  return [
    { name: 'outcome', label: closeCase.outcome, options: OUTCOME_MODES, labels: codes },
    {
      name: 'referral',
      label: entities.referral,
      options: ['referred', 'babyReferred', 'notReferred'],
      labels: historyFilter,
    },
    {
      name: 'warning',
      label: warnings.title,
      options: ['anyWarning', 'urgentWarning', ...RULE_CODES],
      labels: { ...historyFilter, ...rules },
    },
  ];
}

function FilterSheet({ choices, onChange }: Props) {
  const { words } = useLocale();
  const [chosen, setChosen] = useState(choices);
  const finish = () => onChange(chosen);
  const buttons = (
    <View style={layout.columns}>
      <Button grow variant="soft" label={words.historyFilter.clear} onPress={() => onChange({})} />
      <Button grow label={words.common.done} onPress={finish} />
    </View>
  );

  return (
    <Sheet title={words.historyFilter.title} footer={buttons} onClose={finish}>
      {questionsOf(words).map(({ name, label, options, labels }) => (
        <ChoiceGroup
          key={name}
          label={label}
          options={options}
          labelOf={(option) => describeCode(labels, option, words)}
          chosen={[chosen[name]]}
          onPress={(option) =>
            setChosen({ ...chosen, [name]: option === chosen[name] ? undefined : option })
          }
        />
      ))}
    </Sheet>
  );
}

export function FilterButton({ choices, onChange }: Props) {
  const { words } = useLocale();
  const dialogs = useDialogs();
  const ask = () =>
    dialogs.prompt<HistoryChoices>((answer) => <FilterSheet choices={choices} onChange={answer} />);
  return (
    <Button
      size="sm"
      variant="soft"
      icon="filter"
      label={words.historyFilter.title}
      onPress={() => ask().then(onChange)}
    />
  );
}

/** A tap takes one off. */
export function ChosenFilters({ choices, onChange }: Props) {
  const { words } = useLocale();
  const chosen = questionsOf(words).flatMap(({ name, labels }) => {
    const option = choices[name];
    return option ? [{ name, label: describeCode(labels, option, words) }] : [];
  });
  if (chosen.length === 0) {
    return null;
  }
  return (
    <View style={layout.wrap}>
      {chosen.map(({ name, label }) => (
        <Button
          key={name}
          size="sm"
          variant="soft"
          icon="close"
          label={label}
          aria-label={`${words.historyFilter.clear}: ${label}`}
          onPress={() => onChange({ ...choices, [name]: undefined })}
          style={layout.shrink}
        />
      ))}
    </View>
  );
}
