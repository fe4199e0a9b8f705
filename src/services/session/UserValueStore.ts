import type { Database } from '@/services/database/Database';

import type { SessionService } from './SessionService';

export interface UserValueKey<Value> {
  name: string;
  defaultValue: Value;
}

const SELECT_VALUE_SQL =
  'SELECT value_json FROM user_values WHERE user_id = ? AND key = ?';

interface ValueRow {
  value_json: string;
}

function parseValue<Value>(
  key: UserValueKey<Value>,
  row: ValueRow | null,
): Value {
  return row ? (JSON.parse(row.value_json) as Value) : key.defaultValue;
}

/** `UserValueStore` is a key-value store of JSON values, scoped to the active user. */
export class UserValueStore {
  constructor(
    private readonly database: Database,
    private readonly session: SessionService,
  ) {}

  /** Returns `key.defaultValue` when no value is stored or no session is active. */
  async getValue<Value>(
    key: UserValueKey<Value>,
    ownerId?: string,
  ): Promise<Value> {
    const userId = ownerId ?? (await this.session.getUserId());
    const row = await this.database.selectRow<ValueRow>(SELECT_VALUE_SQL, [
      userId,
      key.name,
    ]);
    return parseValue(key, row);
  }

  async setValue<Value>(key: UserValueKey<Value>, value: Value): Promise<void> {
    await this.updateValue(key, () => value);
  }

  /**
   * Applies `computeValue` in one transaction. Pass `ownerId` after a network call, because the active
   * user can change during it.
   */
  async updateValue<Value>(
    key: UserValueKey<Value>,
    computeValue: (current: Value) => Value,
    ownerId?: string,
  ): Promise<Value> {
    const userId = ownerId ?? (await this.session.requireUserId());
    return this.database.runTransaction(async (transaction) => {
      const row = await transaction.selectRow<ValueRow>(SELECT_VALUE_SQL, [
        userId,
        key.name,
      ]);
      const value = computeValue(parseValue(key, row));
      await transaction.runStatement(
        'INSERT OR REPLACE INTO user_values VALUES (?, ?, ?)',
        [userId, key.name, JSON.stringify(value)],
      );
      return value;
    });
  }

  async exportValues(): Promise<Record<string, unknown>> {
    const rows = await this.database.selectRows<ValueRow & { key: string }>(
      'SELECT key, value_json FROM user_values WHERE user_id = ?',
      [await this.session.requireUserId()],
    );
    return Object.fromEntries(
      rows.map((row) => [row.key, JSON.parse(row.value_json)]),
    );
  }
}
