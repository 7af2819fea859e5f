import { isEmptyLabour, isReferred, mayDeleteCase } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import { useDialogs } from '@components/ui/useDialogs';
import type { LabourProps } from '@components/WithLabour';
import { partographHtml } from '@documents/partograph/partographHtml';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSave } from '@hooks/queries/useSave';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useShareDocument } from '@hooks/useShareDocument';
import type { CaseRoute } from '@navigation/routes';
import { describePregnancy, describeRisks, nameOfPatient } from '@text/describeCase';
import { useOpenBirthTimes } from '../birthTimes/useOpenBirthTimes';
import { ResponsibleRow } from '../handover/ResponsibleRow';
import { useReopen } from '../reopen/useReopen';
import { CaseQualityRow } from '../report/CaseQualityRow';

export function CaseMenu({ labour, close }: LabourProps & { close(): void }) {
  const { words } = useLocale();
  const navigation = useNavigation();
  const { me } = useColleagues();
  const dialogs = useDialogs();
  const shareDocument = useShareDocument(labour);
  const caseRecord = labour.case;
  const { save } = useSave(caseRecord.id);
  const isActive = !labour.outcome;
  const openBirthTimes = useOpenBirthTimes(caseRecord.id);
  const reopen = useReopen(labour);
  const risks = describeRisks(caseRecord, words);

  const goTo = (route: CaseRoute) => () => {
    close();
    navigation.navigate(route, { caseId: caseRecord.id });
  };

  function showBirthTimes(): void {
    close();
    openBirthTimes();
  }

  function showReopenSheet(): void {
    close();
    reopen?.();
  }

  const print = useAction(() => shareDocument(words.partograph.title, partographHtml).then(close));

  const deleteCase = useAction(async () => {
    const question = {
      title: words.caseForm.deleteCase,
      message: words.caseForm.deleteMessage(nameOfPatient(caseRecord, words)),
      yes: words.common.delete,
    };
    if (await dialogs.confirm(question)) {
      await save({ entity: 'case', before: caseRecord, fields: { deleted: true } });
      close();
      navigation.goBack();
    }
  });

  return (
    <Sheet
      title={nameOfPatient(caseRecord, words)}
      subtitle={describePregnancy(caseRecord, words)}
      onClose={close}>
      {risks !== '' && <Notice variant="warning" icon="warning" message={risks} />}
      <View>
        <ResponsibleRow labour={labour} closeMenu={close} />
        {isActive && (
          <ListRow icon="edit" title={words.caseForm.editTitle} onPress={goTo('EditCase')} />
        )}
        {isActive && (
          <ListRow
            icon="birth"
            title={words.arrival.birthTimes}
            detail={words.arrival.birthTimesHint}
            onPress={showBirthTimes}
          />
        )}
        <ListRow icon="warning" title={words.warnings.title} onPress={goTo('Warnings')} />
        {isActive && !isReferred(labour) && (
          <ListRow icon="refer" title={words.referralForm.refer} onPress={goTo('Referral')} />
        )}
        <ListRow icon="share" title={words.referral.title} onPress={goTo('Summary')} />
        <ListRow icon="exam" title={words.entities.deliveryNotes} onPress={goTo('DeliveryNotes')} />
        <ListRow
          icon="print"
          title={words.partograph.print}
          trailing={print.isRunning && <ActivityIndicator />}
          onPress={print.run}
        />
        <ListRow
          icon="papers"
          title={words.papers.title}
          detail={words.papers.hint}
          onPress={goTo('Papers')}
        />
        <CaseQualityRow labour={labour} closeMenu={close} />
        <ListRow icon="audit" title={words.audit.title} onPress={goTo('Audit')} />
        {isActive && (
          <ListRow icon="closeCase" title={words.closeCase.title} onPress={goTo('CloseCase')} />
        )}
        {!isActive && (
          <ListRow
            icon="edit"
            title={words.reopen.title}
            detail={reopen ? undefined : words.denials.too_late_to_reopen}
            onPress={reopen ? showReopenSheet : undefined}
          />
        )}
        {isActive &&
          !labour.reopenedOutcome &&
          isEmptyLabour(labour) &&
          mayDeleteCase(me, caseRecord) && (
            <ListRow icon="delete" title={words.caseForm.deleteCase} onPress={deleteCase.run} />
          )}
      </View>
    </Sheet>
  );
}
