import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { OverlayHost } from '@components/ui/OverlayHost';
import { useIsSheetOpen, useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import { useTheme } from '@hooks/useTheme';
import { TEST_REMINDER } from '@reminders/planReminders';
import { fonts } from '@theme/typography';

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const font = { fontFamily: fonts.semiBold, fontWeight: 'normal' } as const;
    return {
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
      fonts: { regular: font, medium: font, bold: font, heavy: font },
    };
  }, [isDark, colors]);
}

export function NavigationRoot({
  opensReminders = false,
  children,
}: PropsWithChildren<{ opensReminders?: boolean }>) {
  const navigation = useNavigationContainerRef();
  const { reminders } = useServices();
  const { hideUndoToast } = useOverlays();
  const [isReady, setIsReady] = useState(false);
  // A tapped reminder waits for an open sheet, which would otherwise cover another case's chart.
  const canOpen = !useIsSheetOpen() && isReady && opensReminders;

  useEffect(() => {
    if (!canOpen) {
      return undefined;
    }
    return reminders.watchTaps((caseId) => {
      const { name, params } = navigation.getCurrentRoute() ?? {};
      const isShown =
        name === 'Partograph' &&
        params !== undefined &&
        'caseId' in params &&
        params.caseId === caseId;
      if (caseId !== TEST_REMINDER && !isShown) {
        navigation.dispatch(StackActions.push('Partograph', { caseId }));
      }
    });
  }, [canOpen, reminders, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      onStateChange={hideUndoToast}
      onReady={() => setIsReady(true)}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
