import type { WidgetState, WidgetUpdater } from '@/lib/services';

export class FakeWidgetUpdater implements WidgetUpdater {
  state: WidgetState | null = null;
  shouldThrowOnUpdate = false;

  async updateWidget(state: WidgetState): Promise<void> {
    if (this.shouldThrowOnUpdate) {
      throw new Error('updateWidget failed because shouldThrowOnUpdate is true');
    }
    this.state = state;
  }
}
