import { figuresOf, isSameValue, outcomeOfCare, qualityOf } from '@lahira/domain';
import { useMemo } from 'react';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import { useOpenCaseSheet } from '@components/useOpenCaseSheet';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { nameOfPatient } from '@text/describeCase';
import { QualityCard } from './QualityCard';

function CaseQualitySheet({ labour, close }: LabourProps & { close(): void }) {
  const { words } = useLocale();
  const { me } = useColleagues();
  const quality = useMemo(() => qualityOf(labour), [labour]);
  const whole = figuresOf([quality]);
  const hers = figuresOf([quality], me.id);
  const sharedTheCare =
    !isSameValue(hers, whole) && Object.values(hers).some(({ outOf }) => outOf > 0);
  const { caseTitle, wholeCase, caseBasis, yourPart } = words.quality;

  return (
    <Sheet title={caseTitle} subtitle={nameOfPatient(labour.case, words)} onClose={close}>
      <QualityCard title={wholeCase} basis={caseBasis} figures={whole} />
      {sharedTheCare && <QualityCard title={yourPart} figures={hers} />}
    </Sheet>
  );
}

/** In the menu of a case whose care has ended. The phone works its figures out, so they need no signal. */
export function CaseQualityRow({ labour, closeMenu }: LabourProps & { closeMenu(): void }) {
  const { words } = useLocale();
  const openCaseSheet = useOpenCaseSheet();
  if (!outcomeOfCare(labour)) {
    return null;
  }

  function show(): void {
    closeMenu();
    openCaseSheet(labour.case.id, (props) => <CaseQualitySheet {...props} />);
  }
  return <ListRow icon="report" title={words.quality.caseTitle} onPress={show} />;
}
