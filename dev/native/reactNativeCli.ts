import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = fileURLToPath(new URL('../../app', import.meta.url));

/** Runs React Native's command line in the app and gives its output. Throws if it fails. */
export function reactNative(args: string[], env: Record<string, string> = {}): string {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: APP,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
