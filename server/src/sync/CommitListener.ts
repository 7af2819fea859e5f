import { EventEmitter } from 'node:events';
import pg from 'pg';
import { COMMIT_CHANNEL } from './commits';

/** One database connection, outside the pool, that hears the commits of every API process. */
export class CommitListener {
  /** Each event is named by a facility's id. */
  private readonly subscribers = new EventEmitter().setMaxListeners(0);
  private connection?: { client: pg.Client; listening: Promise<unknown> };
  private readonly databaseUrl: string;
  private readonly onDropped: (error: unknown) => void;

  constructor(databaseUrl: string, onDropped: (error: unknown) => void) {
    this.databaseUrl = databaseUrl;
    this.onDropped = onDropped;
  }

  /**
   * Calls `wake` at the facility's next commit, or when the connection ends and a commit could go
   * unheard. Returns a function that unsubscribes.
   */
  subscribe(facilityId: string, wake: () => void): () => void {
    this.subscribers.on(facilityId, wake);
    return () => this.subscribers.off(facilityId, wake);
  }

  /** Resolves once every later commit will be heard. It connects if there is no connection. */
  async listen(): Promise<void> {
    this.connection ??= this.connect();
    const { client, listening } = this.connection;
    try {
      await listening;
    } catch (error) {
      await this.disconnect(client);
      throw error;
    }
  }

  async close(): Promise<void> {
    if (this.connection) {
      const { client, listening } = this.connection;
      // Ending a client while it connects would hang. `listen` reports any failure.
      await Promise.allSettled([listening]);
      await this.disconnect(client);
    }
  }

  private connect() {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: 10_000,
      // It sends nothing, so only keep-alive packets can show that the other end is gone.
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    });
    client.on('notification', ({ payload = '' }) => this.subscribers.emit(payload));
    client.on('error', (error) => {
      this.onDropped(error);
      this.disconnect(client);
    });
    const listening = client.connect().then(() => client.query(`listen ${COMMIT_CHANNEL}`));
    return { client, listening };
  }

  private async disconnect(client: pg.Client): Promise<void> {
    if (this.connection?.client !== client) {
      return;
    }
    this.connection = undefined;
    this.subscribers.eventNames().forEach((facilityId) => this.subscribers.emit(facilityId));
    await client.end();
  }
}
