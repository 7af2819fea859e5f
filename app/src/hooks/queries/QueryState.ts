/** The part of a query's result that a screen needs. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}
