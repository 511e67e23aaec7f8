import type { Subscribable } from '../../src/services/subscription';

interface FakeEmitter<Event> extends Subscribable<Event> {
  emit(event: Event): void;
  getSubscriberCount(): number;
}

export function createFakeEmitter<Event>(): FakeEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    getSubscriberCount: () => listeners.size,
  };
}
