import type { Connectivity } from '@services/connectivity';

export class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  watch(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => {
      this.listeners.delete(listener);
    };
  }

  set(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
