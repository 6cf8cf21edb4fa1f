import type { Lifecycle, LifecycleStatus, Unsubscribe } from '@/lib/services';

export class FakeLifecycle implements Lifecycle {
  private status: LifecycleStatus = 'active';
  private readonly listeners = new Set<(status: LifecycleStatus) => void>();

  getStatus(): LifecycleStatus {
    return this.status;
  }

  setStatus(status: LifecycleStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener(status));
  }

  subscribe(listener: (status: LifecycleStatus) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}
