export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** Returns the function that unsubscribes. */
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
