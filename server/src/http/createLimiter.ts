import { ApiError } from './ApiError';

interface Queue {
  running: number;
  /** The oldest first. */
  waiting: Set<() => void>;
}

export type Limiter = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs a few tasks at once for each key. One that waits too long for its turn is refused. */
export function createLimiter(maxRunning: number, maxWaitMs: number): Limiter {
  const queues = new Map<string, Queue>();

  function waitForTurn({ waiting }: Queue): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiting.delete(start);
        reject(new ApiError('unavailable'));
      }, maxWaitMs);
      function start(): void {
        waiting.delete(start);
        clearTimeout(timer);
        resolve();
      }
      waiting.add(start);
    });
  }

  function passTurnOn(key: string, queue: Queue): void {
    const [startNext] = queue.waiting;
    if (startNext) {
      startNext();
      return;
    }
    queue.running -= 1;
    if (queue.running === 0) {
      queues.delete(key);
    }
  }

  return async (key, work) => {
    const queue = queues.get(key) ?? { running: 0, waiting: new Set() };
    queues.set(key, queue);
    if (queue.running < maxRunning) {
      queue.running += 1;
    } else {
      await waitForTurn(queue);
    }
    try {
      return await work();
    } finally {
      passTurnOn(key, queue);
    }
  };
}
