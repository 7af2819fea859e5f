import type { BackButton } from '@services/backButton';

export class FakeBackButton implements BackButton {
  private takers: (() => void)[] = [];

  take(onPress: () => void) {
    this.takers.push(onPress);
    return () => {
      this.takers = this.takers.filter((taker) => taker !== onPress);
    };
  }

  press(): void {
    this.takers.at(-1)?.();
  }
}
