import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { Notice } from './Notice';

/** A message that every screen and sheet inside keeps in view, however far she has scrolled. */
export const StandingNoticeContext = createContext<string | undefined>(undefined);

export function StandingNotice() {
  const message = useContext(StandingNoticeContext);
  if (message === undefined) {
    return null;
  }
  return (
    <View style={[layout.column, styles.notice]}>
      <Notice message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
