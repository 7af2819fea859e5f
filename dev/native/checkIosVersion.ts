import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { APP } from './reactNativeCli';

/** Settings and Gradle read the version from app/package.json. Xcode cannot, so it has a copy. */
export function checkIosVersion(): void {
  const read = (file: string) => readFileSync(path.join(APP, file), 'utf8');
  const { version }: { version: string } = JSON.parse(read('package.json'));
  const settings = read('ios/Lahira.xcodeproj/project.pbxproj').match(/MARKETING_VERSION = [^;]+/g);

  assert.deepEqual([...new Set(settings)], [`MARKETING_VERSION = ${version}`]);
}
