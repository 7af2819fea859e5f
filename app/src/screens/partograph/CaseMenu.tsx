import { isEmptyLabour, mayDeleteCase } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import type { LabourProps } from '@components/WithLabour';
import { partographHtml } from '@documents/partograph/partographHtml';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSave } from '@hooks/queries/useSave';
import { useAction } from '@hooks/useAction';
import { useAsk } from '@hooks/useAsk';
import { useDossier } from '@hooks/useDossier';
import { useLocale } from '@hooks/useLocale';
import { useShare } from '@hooks/useShare';
import { describePregnancy, describeRisks } from '@i18n/describeWoman';
import type { CaseRoute } from '@navigation/routes';

export function CaseMenu({ labour, close }: LabourProps & { close(): void }) {
  const { words } = useLocale();
  const navigation = useNavigation();
  const { me } = useColleagues();
  const ask = useAsk();
  const share = useShare();
  const dossier = useDossier(labour);
  const patient = labour.case;
  const { save } = useSave(patient.id);
  const isActive = !labour.outcome;
  const risks = describeRisks(patient, words);

  const goTo = (route: CaseRoute) => () => {
    close();
    navigation.navigate(route, { caseId: patient.id });
  };

  const print = useAction(() =>
    share.pdf(words.partograph.title, (paper) => partographHtml(dossier, paper)).then(close),
  );

  const deleteCase = useAction(async () => {
    const question = {
      title: words.caseForm.deleteCase,
      message: words.caseForm.deleteMessage(patient.patientName),
      yes: words.common.delete,
    };
    if (await ask.toConfirm(question)) {
      await save({ entity: 'case', before: patient, fields: { deleted: true } });
      close();
      navigation.goBack();
    }
  });

  return (
    <Sheet title={patient.patientName} subtitle={describePregnancy(patient, words)} onClose={close}>
      {risks !== '' && <Notice tone="caution" icon="warning" message={risks} />}
      <View>
        {isActive && (
          <ListRow icon="edit" title={words.caseForm.editTitle} onPress={goTo('EditCase')} />
        )}
        <ListRow icon="warning" title={words.warnings.title} onPress={goTo('Warnings')} />
        <ListRow icon="refer" title={words.referral.title} onPress={goTo('Referral')} />
        <ListRow icon="exam" title={words.entities.deliveryNotes} onPress={goTo('DeliveryNotes')} />
        <ListRow
          icon="print"
          title={words.partograph.print}
          trailing={print.isRunning && <ActivityIndicator />}
          onPress={print.run}
        />
        <ListRow icon="audit" title={words.audit.title} onPress={goTo('Audit')} />
        {isActive && (
          <ListRow icon="closeCase" title={words.closeCase.title} onPress={goTo('CloseCase')} />
        )}
        {isActive && isEmptyLabour(labour) && mayDeleteCase(me, patient) && (
          <ListRow icon="delete" title={words.caseForm.deleteCase} onPress={deleteCase.run} />
        )}
      </View>
    </Sheet>
  );
}
