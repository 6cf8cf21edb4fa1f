import type { WidgetState, WidgetUpdater } from '@/lib/services';

export class FakeWidgetUpdater implements WidgetUpdater {
  state: WidgetState | null = null;
  updateCount = 0;
  shouldThrowOnUpdate = false;

  async updateWidget(state: WidgetState): Promise<void> {
    this.updateCount += 1;
    if (this.shouldThrowOnUpdate) {
      throw new Error('updateWidget failed because shouldThrowOnUpdate is true');
    }
    this.state = state;
  }
}
