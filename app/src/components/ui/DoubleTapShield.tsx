import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's and iOS's own limit for the gap in a double tap. */
export const DOUBLE_TAP_GAP = 300;

/** Covers its parent for a moment, where a tap has just put other keys under her thumb. */
export function DoubleTapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_GAP);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
