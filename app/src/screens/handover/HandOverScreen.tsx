import { compareText } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { ChoiceField } from '@components/form/ChoiceField';
import { RestoredNotice } from '@components/form/RestoredNotice';
import { TextField } from '@components/form/TextField';
import { useLeaveGuard } from '@components/form/useLeaveGuard';
import { Button } from '@components/ui/Button';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Header } from '@components/ui/Header';
import { IconButton } from '@components/ui/IconButton';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { useSubmit } from '@hooks/useSubmit';
import { nameOfPatient } from '@text/describeCase';
import { OfferNotice } from './OfferNotice';
import { useHandOverForm } from './useHandOverForm';
import { useWard } from './useWard';
import { WithActiveLabours } from './WithActiveLabours';
import { WomanCard } from './WomanCard';

function HandOverForm({ labours }: { labours: LocalLabour[] }) {
  const { words: allWords } = useLocale();
  const words = allWords.handover;
  const { goBack } = useNavigation();
  const { colleagues, nameOf } = useColleagues();
  const { mine } = useWard(labours);
  const { form, ticks, offer, shareText } = useHandOverForm(mine);
  const { notice, allowLeaving } = useLeaveGuard(form);
  const count = ticks.ticked.length;
  const colleagueIds = colleagues
    .map(({ id }) => id)
    .sort((a, b) => compareText(nameOf(a), nameOf(b)));

  const submit = useSubmit(form, async (values) => {
    await offer(values);
    allowLeaving();
    goBack();
  });

  if (mine.length === 0) {
    return (
      <Screen header={<Header title={allWords.entities.handover} />}>
        <EmptyMessage icon="handover" message={words.noWomen} />
      </Screen>
    );
  }
  return (
    <FormProvider {...form}>
      <Screen
        header={
          <Header title={allWords.entities.handover}>
            <IconButton
              icon="share"
              color="primary"
              label={words.share}
              disabled={count === 0}
              onPress={shareText.run}
            />
          </Header>
        }
        banner={<RestoredNotice message={notice} />}
        footer={
          <Button grow label={words.send(count)} disabled={count === 0} onPress={submit.run} />
        }>
        <ChoiceField
          name="offeredTo"
          label={words.colleague}
          options={colleagueIds}
          labelOf={nameOf}
        />
        <Text variant="small" color="textSecondary">
          {words.staysYours}
        </Text>
        {mine.map((labour) => (
          <WomanCard
            key={labour.case.id}
            labour={labour}
            isTicked={ticks.isTicked(labour)}
            onToggle={() => ticks.toggle(labour)}>
            <OfferNotice labour={labour} />
            {ticks.isTicked(labour) && (
              <TextField
                multiline
                isOptional
                name={`notes.${labour.case.id}`}
                label={words.note}
                aria-label={words.noteFor(nameOfPatient(labour.case, allWords))}
              />
            )}
          </WomanCard>
        ))}
      </Screen>
    </FormProvider>
  );
}

export function HandOverScreen() {
  const { words } = useLocale();
  return (
    <WithActiveLabours title={words.entities.handover}>
      {(labours) => <HandOverForm labours={labours} />}
    </WithActiveLabours>
  );
}
