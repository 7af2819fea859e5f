import { HOUR } from '@lahira/domain';
import { screen } from '@testing-library/react-native';
import { tap } from './renderApp';

export const TIME_QUESTION = 'What time is it now?';

let clockError;

/** For `renderApp`: lets the phone's clock be set without changing its uptime. */
export function prepare(services) {
  clockError = 0;
  services.now = () => services.uptime() + clockError;
}

export async function setClockThreeHoursOn() {
  clockError = 3 * HOUR;
  await screen.findByText(TIME_QUESTION);
}

export async function correctTimeFromTenToOne() {
  await setClockThreeHoursOn();
  await tap(/13:00/);
}

export async function moveEntriesFromTenToOne() {
  await correctTimeFromTenToOne();
  await tap('Move all');
}
