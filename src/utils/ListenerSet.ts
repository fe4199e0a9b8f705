export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** Returns a function that removes `listener`. */
  subscribe(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  publish(value: Value): void {
    [...this.listeners].forEach((listener) => listener(value));
  }
}
