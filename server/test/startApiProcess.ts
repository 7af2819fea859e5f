import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { TEST_SECRET, type TestApi } from './startApi';

export function spawnServer(settings: Record<string, string>) {
  return spawn('npm', ['run', '--silent', '--no-update-notifier', 'start'], {
    cwd: path.join(__dirname, '..'),
    env: { PATH: process.env.PATH, ...settings },
  });
}

/** A second copy of the API on the same database, started as it is in production. */
export async function startApiProcess({ database, inbox }: TestApi) {
  const child = spawnServer({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'lahira@clinic.test',
    JWT_SECRET: TEST_SECRET,
    PORT: '0',
  });
  const exit = once(child, 'exit');
  const listening = await new Promise<{ url: string; pid: number }>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http[^"]+)/.exec(line)?.[1];
      if (address) {
        resolve({ url: address, pid: JSON.parse(line).pid });
      }
    });
    child.once('exit', (code) => reject(new Error(`The API exited with ${code}`)));
  });

  return {
    ...listening,
    /** Returns the exit code. */
    async stop(): Promise<number> {
      child.kill('SIGTERM');
      return (await exit)[0];
    },
  };
}
