import { StackActions, type NavigationContainerRef } from '@react-navigation/native';

export type Navigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** These only show a case, so closing them loses nothing. */
const VIEWING_SCREENS = ['Partograph', 'Warnings', 'Papers', 'Audit'];

export function caseIdOfRoute(route?: { params?: object }): string | undefined {
  const params = route?.params ?? {};
  return 'caseId' in params ? String(params.caseId) : undefined;
}

/** Shows her partograph in place of any case that is being viewed. A form stays open beneath it. */
export function showCase(navigation: Navigation, caseId: string): void {
  const topFirst = [...(navigation.getRootState()?.routes ?? [])].reverse();
  for (const route of topFirst) {
    if (route.name === 'Partograph' && caseIdOfRoute(route) === caseId) {
      return;
    }
    if (!VIEWING_SCREENS.includes(route.name)) {
      break;
    }
    navigation.dispatch(StackActions.pop());
  }
  navigation.dispatch(StackActions.push('Partograph', { caseId }));
}
