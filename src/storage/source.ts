/** A value that changes. `get` returns the same object until it does. */
export interface Source<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
}

export interface Variable<Value> extends Source<Value> {
  set: (value: Value) => void;
}

export function createVariable<Value>(initial: Value): Variable<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
