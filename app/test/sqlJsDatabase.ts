import type { Database as SqlJs } from 'sql.js';
import type { Database } from '@services/database';

/** Real SQLite, compiled to JavaScript, behind the app's interface. */
export function sqlJsDatabase(sqlite: SqlJs): Database {
  return {
    async select<Row>(sql: string, params: string[] = []) {
      const statement = sqlite.prepare(sql, params);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
    async batch(statements) {
      sqlite.run('BEGIN');
      try {
        statements.forEach(([sql, params]) => sqlite.run(sql, params));
        sqlite.run('COMMIT');
      } catch (error) {
        sqlite.run('ROLLBACK');
        throw error;
      }
    },
  };
}
