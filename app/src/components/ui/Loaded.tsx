import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { failureCodeOf } from '@api/Failure';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { layout } from '@theme/layout';
import { Button } from './Button';
import { Placard } from './Placard';

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** A query's loading and error states, and then its data. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const { words } = useLocale();
  const { colors } = useTheme();
  if (error) {
    const code = failureCodeOf(error);
    return (
      <Placard
        icon={code === 'unreachable' ? 'offline' : 'notice'}
        title={words.common.loadFailed}
        message={words.errors[code]}>
        <Button label={words.common.retry} onPress={refetch} />
      </Placard>
    );
  }
  if (data === undefined) {
    return (
      <ActivityIndicator
        aria-label={words.common.loading}
        size="large"
        color={colors.action}
        style={layout.fill}
      />
    );
  }
  return children(data);
}
