import { babiesOf, type Labour } from '@lahira/domain';
import {
  NavigationRouteContext,
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RenderSheet } from '@components/useOpenCaseSheet';
import { WithLabour, type LabourProps } from '@components/WithLabour';
import type { UnsavedSheet } from '@db/unsavedForms';
import { useDeleteUnsavedForm } from '@hooks/queries/useDeleteUnsavedForm';
import { useLocale } from '@hooks/useLocale';
import { useIsSheetOpen, useOverlays } from '@hooks/useOverlays';
import type { Routes } from '@navigation/routes';
import { BabyEndingSheet } from '../birth/BabyEndingSheet';
import { subjectOfSheet } from '../birthTimes/birthTimes';
import { BirthTimesSheet } from '../birthTimes/BirthTimesSheet';
import { EntryFlowSheet } from '../entry/flow/EntryFlowSheet';

/** Undefined if a colleague has since recorded that twin, or taken back that birth. */
function rendererOf({ id, kind, fetus }: UnsavedSheet, labour: Labour): RenderSheet | undefined {
  if (kind === 'birthTimes') {
    const isSameBaby = subjectOfSheet(labour).fetus === fetus;
    return isSameBaby ? (props) => <BirthTimesSheet {...props} /> : undefined;
  }
  if (kind === 'babyEnding') {
    const birth = babiesOf(labour).find((baby) => baby.fetus === fetus);
    return birth ? (props) => <BabyEndingSheet {...props} birth={birth} /> : undefined;
  }
  return (props) => <EntryFlowSheet {...props} flow={{ kind, fetus }} reopenedId={id} />;
}

/** Opens the sheet that she had half filled when the app was ended, once its chart is in front. */
export function ReopenUnsavedSheet({ labour }: LabourProps) {
  const deleteUnsavedForm = useDeleteUnsavedForm();
  const navigation = useNavigation<NavigationProp<Routes, 'Partograph'>>();
  const route = useRoute<RouteProp<Routes, 'Partograph'>>();
  const { openSheet, showError, showToast } = useOverlays();
  const { words } = useLocale();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const waiting = isFocused && !isSheetOpen ? route.params.sheet : undefined;

  const reopen = useEffectEvent((sheet: UnsavedSheet) => {
    navigation.setParams({ sheet: undefined });
    const render = rendererOf(sheet, labour);
    if (!render) {
      showToast(words.unsavedForm.birthChanged);
      deleteUnsavedForm(sheet.id).catch(showError);
      return;
    }
    // The route tells the sheet when she began, so that it can still save after a closing.
    openSheet((close) => (
      <NavigationRouteContext value={route}>
        <WithLabour caseId={labour.case.id}>
          {(latest) => render({ labour: latest, close })}
        </WithLabour>
      </NavigationRouteContext>
    ));
  });

  useEffect(() => {
    if (waiting) {
      reopen(waiting);
    }
  }, [waiting]);

  return null;
}
