import type { BackButton } from '@services/backButton';

export class FakeBackButton implements BackButton {
  private handlers: (() => void)[] = [];

  intercept(onPress: () => void) {
    this.handlers.push(onPress);
    return () => {
      this.handlers = this.handlers.filter((handler) => handler !== onPress);
    };
  }

  press(): void {
    this.handlers.at(-1)?.();
  }
}
