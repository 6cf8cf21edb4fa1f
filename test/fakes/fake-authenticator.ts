import type { Authenticator } from '@/lib/services';

export class FakeAuthenticator implements Authenticator {
  /** With `pending`, the prompt stays open until `resolvePrompt` is called. */
  outcome: 'success' | 'cancel' | 'lockout' | 'throws' | 'pending' = 'success';
  credential: 'biometric' | 'pin' | 'none' = 'biometric';
  promptCount = 0;

  private resolvePendingPrompt: ((isSuccess: boolean) => void) | null = null;

  async hasDeviceLock(): Promise<boolean> {
    return this.credential !== 'none';
  }

  async authenticate(): Promise<boolean> {
    this.promptCount += 1;
    // The device adapter cancels an open prompt before it shows another.
    if (this.resolvePendingPrompt) {
      this.resolvePrompt(false);
    }
    if (this.outcome === 'throws') {
      throw new Error("Authentication failed because outcome is 'throws'");
    }
    if (this.credential === 'none') {
      return false;
    }
    if (this.outcome === 'pending') {
      return new Promise((resolve) => {
        this.resolvePendingPrompt = resolve;
      });
    }
    return this.outcome === 'success';
  }

  resolvePrompt(isSuccess: boolean): void {
    if (!this.resolvePendingPrompt) {
      throw new Error('resolvePrompt requires a pending prompt');
    }
    this.resolvePendingPrompt(isSuccess);
    this.resolvePendingPrompt = null;
  }
}
