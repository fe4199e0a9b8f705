import type { TextStorage } from './FakeTokenStorage';

/** `StoredValue` is a value that is persisted as JSON in `storage` under `key`. */
export class StoredValue<Value extends object> {
  private value: Value;

  constructor(
    private readonly storage: TextStorage,
    private readonly key: string,
    defaultValue: Value,
  ) {
    this.value = {
      ...defaultValue,
      ...JSON.parse(storage.getItem(key) ?? '{}'),
    };
  }

  getValue(): Value {
    return this.value;
  }

  updateValue(changes: Partial<Value>): void {
    this.value = { ...this.value, ...changes };
    this.storage.setItem(this.key, JSON.stringify(this.value));
  }
}
