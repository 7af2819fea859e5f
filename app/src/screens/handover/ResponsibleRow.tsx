import { responsibilityOf } from '@lahira/domain';
import { ListRow } from '@components/ui/ListRow';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { useMidwifeName } from './useMidwifeName';
import { useOpenResponsibility } from './useOpenResponsibility';

/** A row of the case's menu. A midwife who works alone does not see it. */
export function ResponsibleRow({ labour, closeMenu }: LabourProps & { closeMenu(): void }) {
  const { handover: words } = useLocale().words;
  const { me, colleagues } = useColleagues();
  const midwifeName = useMidwifeName(labour);
  const openResponsibility = useOpenResponsibility();

  function open(): void {
    closeMenu();
    openResponsibility(labour.case.id);
  }

  if (colleagues.length === 0 && responsibilityOf(labour).midwifeId === me.id) {
    return null;
  }
  return <ListRow icon="handover" title={words.responsible} detail={midwifeName} onPress={open} />;
}
