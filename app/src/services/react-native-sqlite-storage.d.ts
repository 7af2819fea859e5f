/** The part of the callback API that we use. The library ships no types. */
declare module 'react-native-sqlite-storage' {
  type Value = string | number | null;
  type DatabaseFile = { name: string; location: 'default' };

  export type OnFailure = (failure?: string | { message: string }) => void;

  export interface ResultSet<Row> {
    rows: { raw(): Row[] };
  }

  export interface Connection {
    executeSql<Row>(
      sql: string,
      params: Value[],
      onDone: (result: ResultSet<Row>) => void,
      onFailure: OnFailure,
    ): void;
    close(onDone: () => void, onFailure: OnFailure): void;
  }

  const SQLite: {
    openDatabase(
      file: DatabaseFile,
      onDone: (connection: Connection) => void,
      onFailure: OnFailure,
    ): void;
    deleteDatabase(file: DatabaseFile, onDone: () => void, onFailure: OnFailure): void;
  };
  export default SQLite;
}
