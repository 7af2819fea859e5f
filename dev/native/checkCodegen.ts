import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { reactNative } from './reactNativeCli';

/** What our Kotlin modules extend and our Objective-C++ modules import. */
const SPECS = ['NativeKeystoreSpec.java', 'NativeUptimeSpec.java', 'LahiraSpecs/LahiraSpecs.h'];

export function checkCodegen(outputFolder: string): void {
  reactNative(['codegen', '--platform=all', `--outputPath=${outputFolder}`]);

  const generated = readdirSync(outputFolder, { recursive: true, encoding: 'utf8' });
  for (const spec of SPECS) {
    assert.ok(
      generated.some((file) => file.endsWith(spec)),
      `Codegen did not write ${spec}.`,
    );
  }
}
