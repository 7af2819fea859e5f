import { spawn } from 'node:child_process';
import path from 'node:path';
import { createServer } from 'vite';
import { DEMO_LOGINS } from './demo/logins';
import { viteConfig } from './preview/viteConfig';
import { startDevApi } from './startDevApi';

const PREVIEW = 'http://localhost:5173';

function startMetro(): void {
  const cli = path.join(path.dirname(require.resolve('react-native/package.json')), 'cli.js');
  const metro = spawn(process.execPath, [cli, 'start', '--no-interactive'], {
    cwd: path.join(__dirname, '../app'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit());
  }
}

async function start(): Promise<void> {
  const api = await startDevApi(process.argv.includes('--fresh'));
  const preview = await createServer(viteConfig(api));
  await preview.listen();
  startMetro();

  console.log(`
  Preview, two phones   ${PREVIEW}
  Preview, one phone    ${PREVIEW}/phone.html
  API                   ${api.url}
  Metro                 http://localhost:8081

  Coordinator           ${DEMO_LOGINS.coordinator}
  Midwife               ${DEMO_LOGINS.midwife}

  Sign-in codes appear here and beside the phones. "npm run dev -- --fresh" starts the demo anew.
`);
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
