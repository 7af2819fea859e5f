import type { ReactNode } from 'react';
import { errorCodeOf } from '@errors/AppError';
import type { QueryState } from '@hooks/queries/QueryState';
import { useLocale } from '@hooks/useLocale';
import { iconOfFailure } from '../iconOfFailure';
import { Button } from './Button';
import { EmptyMessage } from './EmptyMessage';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** A query's loading and error states, and then its data. */
export function QueryView<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const { words } = useLocale();
  if (error) {
    const code = errorCodeOf(error);
    return (
      <EmptyMessage
        icon={iconOfFailure(code)}
        title={words.common.loadFailed}
        message={words.errors[code]}>
        <Button label={words.common.retry} onPress={refetch} />
      </EmptyMessage>
    );
  }
  if (data === undefined) {
    return <Skeleton />;
  }
  return children(data);
}
