import type { ReactNode } from 'react';
import { useOverlays } from '@hooks/useOverlays';
import { WithLabour, type LabourProps } from './WithLabour';

export type RenderSheet = (props: LabourProps & { close(): void }) => ReactNode;

/** Opens a sheet about one case. Its labour stays up to date while it is open. */
export function useOpenCaseSheet(): (caseId: string, render: RenderSheet) => void {
  const { openSheet } = useOverlays();
  return (caseId, render) =>
    openSheet((close) => (
      <WithLabour caseId={caseId}>{(labour) => render({ labour, close })}</WithLabour>
    ));
}
