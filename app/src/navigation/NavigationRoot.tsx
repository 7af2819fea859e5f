import {
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { OverlayHost } from '@components/ui/OverlayHost';
import { useOverlays } from '@hooks/useOverlays';
import { useTheme } from '@hooks/useTheme';
import { fonts } from '@theme/typography';
import { RingingTasks } from './RingingTasks';
import type { Navigation } from './showCase';
import { useOpenTappedCase, type TappedCase } from './useOpenTappedCase';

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

interface Props extends PropsWithChildren {
  tappedCase?: TappedCase;
  onReady?(navigation: Navigation): void;
}

export function NavigationRoot({ tappedCase, onReady, children }: Props) {
  const navigation = useNavigationContainerRef();
  const { hideUndoToast, guardAgainstDoubleTap } = useOverlays();
  const [isReady, setIsReady] = useState(false);
  useOpenTappedCase(navigation, isReady ? tappedCase : undefined);

  function onScreenChange(): void {
    hideUndoToast();
    guardAgainstDoubleTap();
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      onStateChange={onScreenChange}
      onReady={() => {
        setIsReady(true);
        onReady?.(navigation);
      }}>
      <OverlayHost>{children}</OverlayHost>
      {isReady && tappedCase && <RingingTasks navigation={navigation} />}
    </NavigationContainer>
  );
}
