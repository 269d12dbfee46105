/** Reports its value to a new subscriber, then on every `set`. */
export class ObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  subscribe = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    listener(this.value);
    return () => {
      this.listeners.delete(listener);
    };
  };

  set = (value: Value) => {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  };
}
