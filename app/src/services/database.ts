export type SqlValue = string | number | null;
export type Statement = [sql: string, params: SqlValue[]];

/**
 * Calls run in the order in which they are made. There is no open-ended transaction: the phone's
 * driver commits one at its first `await`.
 */
export interface Database {
  /** Android binds a SELECT's parameters as text, so only text is taken. */
  select<Row>(sql: string, params?: string[]): Promise<Row[]>;
  /** Runs every statement, or none. */
  batch(statements: Statement[]): Promise<void>;
}

export interface Databases {
  /** Creates the file if it is missing. Opening an open database again is harmless. */
  open(name: string): Promise<Database>;
  /** The names of the files in the databases' folder. */
  list(): Promise<string[]>;
  /** Closes an open database and gives its file a name that is not in use. */
  rename(name: string, newName: string): Promise<void>;
  /** Closes an open database and deletes its file. */
  remove(name: string): Promise<void>;
}
