import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { reactNative, ROOT, type Platform } from './reactNativeCli';

const API_URL = 'https://lahira.example';
const NOT_FOR_RELEASE = /^dev\/|^server\/|^app\/test\/|node_modules\/react-native-web\//;

const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles and compiles the JavaScript as a release build does. */
export function checkReleaseBundle(platform: Platform, outputFolder: string): void {
  const file = bundle(platform, API_URL, outputFolder);
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file]);

  assert.ok(readFileSync(file).includes(API_URL), "The bundle lacks the server's address.");

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  const bundled = sources.filter(path.isAbsolute).map((source) => path.relative(ROOT, source));
  assert.ok(bundled.includes('app/index.js'), 'The source map does not list our entry point.');
  assert.deepEqual(
    bundled.filter((source) => NOT_FOR_RELEASE.test(source)),
    [],
  );
}

export function checkAddressIsRequired(outputFolder: string): void {
  for (const apiUrl of ['', 'http://lahira.example']) {
    assert.throws(() => bundle('android', apiUrl, outputFolder), /A release needs LAHIRA_API_URL/);
  }
}

function bundle(platform: Platform, apiUrl: string, outputFolder: string): string {
  const file = path.join(outputFolder, `${platform}.bundle`);
  reactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    { LAHIRA_API_URL: apiUrl },
  );
  return file;
}
