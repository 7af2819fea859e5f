import type { Report, ReportSelection } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';

/** `scope` names the village or the midwife that the number is about. */
export type OpenCases = (
  title: string,
  selection: Omit<ReportSelection, 'month'>,
  scope?: string,
) => void;

export interface ReportPartProps {
  report: Report;
  onOpen: OpenCases;
}

/** Opens the cases behind a number of the month's report. */
export function useOpenReportCases(month: string): OpenCases {
  const { navigate } = useNavigation();
  return (title, selection, scope) =>
    navigate('ReportCases', { selection: { ...selection, month }, title, scope });
}
