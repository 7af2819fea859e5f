import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayHost } from '@components/ui/OverlayHost';
import { AppContext, useAppContext } from '@context/AppContext';
import { QueryScope } from '@context/QueryScope';
import { useIsBehindLock, useLockPrompt } from '@hooks/useLock';
import { useLockWhenAway } from '@hooks/useLockWhenAway';
import { useTheme } from '@hooks/useTheme';
import { LockScreen } from '@screens/lock/LockScreen';
import { createOverlayStore } from '@store/createOverlayStore';
import { layout } from '@theme/layout';

/** Draws the lock over screens, sheets and toasts. They stay mounted, so an open form survives. */
export function LockCover({ children }: PropsWithChildren) {
  const app = useAppContext();
  const { colors } = useTheme();
  const prompt = useLockPrompt();
  const isBehindLock = useIsBehindLock();
  // The lock has sheets and toasts of its own, since the app's can name a patient.
  const [lockApp] = useState(() => ({ ...app, overlays: createOverlayStore(app.errorLog) }));
  useLockWhenAway();

  return (
    <View style={layout.fill}>
      <View
        aria-hidden={isBehindLock}
        collapsable={false}
        style={[layout.fill, isBehindLock && styles.covered]}>
        {children}
      </View>
      {isBehindLock && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <AppContext value={lockApp}>
            <QueryScope>
              <OverlayHost>{prompt && <LockScreen prompt={prompt} />}</OverlayHost>
            </QueryScope>
          </AppContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ covered: { pointerEvents: 'none' } });
