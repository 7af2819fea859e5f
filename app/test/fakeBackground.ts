import type { Background } from '@services/background';

export class FakeBackground implements Background {
  private task?: () => Promise<void>;

  async register(task: () => Promise<void>) {
    this.task = task;
  }

  /** As when the system wakes the app. */
  async wake(): Promise<void> {
    await this.task?.();
  }
}
