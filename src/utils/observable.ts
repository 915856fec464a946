import { createListenerSet } from "./listener-set";

export type Observable<Value> = {
  getValue: () => Value;
  /** Calls `listener` after each update. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
};

export type MutableObservable<Value> = Observable<Value> & { update: (changes: Partial<Value>) => void };

/** Holds an immutable object, in the form that `useSyncExternalStore` reads. */
export function createObservable<Value extends object>(initialValue: Value): MutableObservable<Value> {
  const { subscribe, notifyListeners } = createListenerSet();
  let value = initialValue;
  return {
    subscribe,
    getValue: () => value,
    update(changes) {
      value = { ...value, ...changes };
      notifyListeners();
    },
  };
}
