import { memo, useCallback, useLayoutEffect, useRef, type FunctionComponent } from 'react';

/**
 * As `memo`, for a component whose `onPress` is a new function at each render. It is drawn again
 * only when another prop changes, and a tap calls the latest `onPress`.
 */
export function memoButton<Props extends { onPress(): void }>(
  Component: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Memoized = memo(Component);

  return function MemoButton(props) {
    const latestOnPress = useRef(props.onPress);
    useLayoutEffect(() => {
      latestOnPress.current = props.onPress;
    });
    const onPress = useCallback(() => latestOnPress.current(), []);
    return <Memoized {...props} onPress={onPress} />;
  };
}
