import type { LinkSource, Unsubscribe } from '@/lib/services';

import { EventQueue } from './event-queue';

export class FakeLinkSource implements LinkSource {
  private readonly urls = new EventQueue<string>();

  subscribe(listener: (url: string) => void): Unsubscribe {
    return this.urls.subscribe(listener);
  }

  /** Before a listener subscribes, `url` is the one that launched the app. */
  openUrl(url: string): void {
    this.urls.emit(url);
  }
}
