import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SyncBanner } from '@components/SyncBanner';
import { Screen } from '@components/ui/Screen';
import type { LabourProps } from '@components/WithLabour';
import { useIsSideways } from '@hooks/useIsSideways';
import { layout } from '@theme/layout';
import { size, space } from '@theme/metrics';
import { PartographHeader } from './PartographHeader';
import { QuickAddBar } from './QuickAddBar';

interface Props extends PropsWithChildren<LabourProps> {
  notices: ReactNode;
  /** Her latest values and the buttons for the other views. */
  toolbar: ReactNode;
}

/** Sideways, the notices join the header and the toolbar joins the bar, to leave the chart its height. */
export function PartographLayout({ labour, notices, toolbar, children }: Props) {
  const isSideways = useIsSideways();
  return (
    <Screen scrollsItself>
      <PartographHeader labour={labour}>
        {isSideways && (
          <View style={styles.noticesInHeader}>
            <ScrollView persistentScrollbar>{notices}</ScrollView>
          </View>
        )}
      </PartographHeader>
      {!isSideways && <View style={styles.notices}>{notices}</View>}
      {!isSideways && toolbar}
      <View style={layout.fill}>{children}</View>
      <SyncBanner />
      <View style={isSideways && styles.bottomRow}>
        {isSideways && <View style={layout.fill}>{toolbar}</View>}
        <View style={isSideways && styles.barBesideToolbar}>
          <QuickAddBar labour={labour} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: space.sm },
  noticesInHeader: {
    flex: 2,
    maxHeight: 2.5 * size.touch,
    paddingTop: space.xs,
    marginRight: space.sm,
  },
  bottomRow: { flexDirection: 'row', alignItems: 'center' },
  barBesideToolbar: { width: size.phone },
});
