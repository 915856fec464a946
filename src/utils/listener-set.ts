export type ListenerSet = {
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  notifyListeners: () => void;
};

export function createListenerSet(): ListenerSet {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners() {
      for (const listener of [...listeners]) listener();
    },
  };
}
