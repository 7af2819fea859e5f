import { useIsFocused } from '@react-navigation/native';
import { memo, type PropsWithChildren } from 'react';

const Pausable = memo(
  ({ children }: PropsWithChildren<{ isPaused: boolean }>) => children,
  (_before, after) => after.isPaused,
);

/** Gives its children no new props while another screen is in front. They catch up on her return. */
export function PausedWhileHidden({ children }: PropsWithChildren) {
  return <Pausable isPaused={!useIsFocused()}>{children}</Pausable>;
}
