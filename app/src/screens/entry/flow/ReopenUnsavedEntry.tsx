import {
  NavigationRouteContext,
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { WithLabour } from '@components/WithLabour';
import { useIsSheetOpen, useOverlays } from '@hooks/useOverlays';
import type { Routes } from '@navigation/routes';
import type { EntryFlow } from '../steps';
import { EntryFlowSheet } from './EntryFlowSheet';

/** Opens the note or drug that she was typing when the app was ended, once its chart is in front. */
export function ReopenUnsavedEntry() {
  const navigation = useNavigation<NavigationProp<Routes, 'Partograph'>>();
  const route = useRoute<RouteProp<Routes, 'Partograph'>>();
  const { openSheet } = useOverlays();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const waiting = isFocused && !isSheetOpen ? route.params.unsavedEntry : undefined;

  const reopen = useEffectEvent((flow: EntryFlow) => {
    navigation.setParams({ unsavedEntry: undefined });
    // The route tells the sheet when she began, so that it can still save after a closing.
    openSheet((close) => (
      <NavigationRouteContext value={route}>
        <WithLabour caseId={route.params.caseId}>
          {(labour) => <EntryFlowSheet labour={labour} flow={flow} close={close} />}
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
