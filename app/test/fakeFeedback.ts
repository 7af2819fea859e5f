import type { Buzz, Feedback } from '@services/feedback';

export class FakeFeedback implements Feedback {
  readonly buzzes: Buzz[] = [];
  readonly announcements: string[] = [];

  buzz(kind: Buzz): void {
    this.buzzes.push(kind);
  }

  announce(message: string): void {
    this.announcements.push(message);
  }
}
