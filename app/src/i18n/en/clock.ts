export const clockWords = {
  clock: {
    fast: (length: string) => `The phone's clock is ${length} fast. Lahira allows for it.`,
    slow: (length: string) => `The phone's clock is ${length} slow. Lahira allows for it.`,
    questionTitle: 'What time is it now?',
    questionMessage:
      "The phone's clock may have changed, and there is no signal to check it. Look at another clock.",
    byPhone: "The phone's clock",
    byLahira: "Lahira's estimate",
    another: 'Another time',
    movedBanner: (count: number) => `Times from a wrong clock to check: ${count}`,
    movedTitle: 'The clock was wrong',
    movedMessage:
      'Until you choose, these count at the true time on every phone. Untick any that was right before.',
    fromTo: (from: string, to: string) => `From ${from} to ${to}`,
    closedCase: 'This case is closed. Reopen it to correct a time.',
    moveAll: 'Move all',
    moveSome: (count: number) => `Move ${count}, keep the rest`,
    keepAll: 'Keep the old times',
  },
};
