/** Returns a function that stops it. Timers pause in the background, so do not count its ticks. */
export function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}
