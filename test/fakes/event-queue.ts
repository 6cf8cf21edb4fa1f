import type { Unsubscribe } from '@/lib/services';

/** Keeps events that arrive before a listener subscribes, like the one that launches an app. */
export class EventQueue<Event> {
  private readonly listeners = new Set<(event: Event) => void>();
  private readonly queuedEvents: Event[] = [];

  emit(event: Event): void {
    if (this.listeners.size === 0) {
      this.queuedEvents.push(event);
    }
    this.listeners.forEach((listener) => listener(event));
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    this.queuedEvents.splice(0).forEach((event) => listener(event));
    return () => {
      this.listeners.delete(listener);
    };
  }
}
