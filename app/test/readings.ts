import { choose, tap } from './renderApp';

/** Saves from a heart rate's open sheet. */
export async function saveHeartRate(tens = '140') {
  await choose('Fetal heart rate', tens);
  await tap(/^Save FHR/);
}

export const timesOf = async (app) =>
  (await app.stored()).observations.map(({ takenAt }) => takenAt);
