import type { Display } from '@services/display';

export class FakeDisplay implements Display {
  theme = 'system';
  private holdCount = 0;

  get isKeptOn(): boolean {
    return this.holdCount > 0;
  }

  keepOn(): () => void {
    this.holdCount += 1;
    return () => {
      this.holdCount -= 1;
    };
  }

  setTheme(theme: string): void {
    this.theme = theme;
  }
}
