import type { Queryable } from './database.service';

/**
 * Runs statements on `client` in order, while the caller prepares the next one. A failed statement
 * rejects the next call of `send` or `flush`.
 */
export class StatementPipeline {
  private pending: Promise<unknown> = Promise.resolve();

  constructor(private readonly client: Queryable) {}

  /** Resolves when the previous statement has completed and `sql` has started. */
  async send(sql: string, values: unknown[]): Promise<void> {
    await this.flush();
    this.pending = this.client.query(sql, values);
    // The handler prevents an unhandled rejection until `flush` awaits `pending`.
    this.pending.catch(() => undefined);
  }

  async flush(): Promise<void> {
    await this.pending;
  }
}
