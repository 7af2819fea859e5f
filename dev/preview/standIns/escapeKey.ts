import { FakeBackButton } from '@lahira/app/test/fakeBackButton';
import type { BackButton } from '@services/backButton';

export function escapeKey(): BackButton {
  const button = new FakeBackButton();
  addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') {
      button.press();
    }
  });
  return button;
}
