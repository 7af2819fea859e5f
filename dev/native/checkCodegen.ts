import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { reactNative } from './reactNativeCli';

/** What KeystoreModule.kt extends and LHRKeystore.mm imports. */
const KEYSTORE_SPECS = ['NativeKeystoreSpec.java', 'LahiraSpecs/LahiraSpecs.h'];

export function checkCodegen(outputFolder: string): void {
  reactNative(['codegen', '--platform=all', `--outputPath=${outputFolder}`]);

  const generated = readdirSync(outputFolder, { recursive: true, encoding: 'utf8' });
  for (const spec of KEYSTORE_SPECS) {
    assert.ok(
      generated.some((file) => file.endsWith(spec)),
      `Codegen did not write ${spec}.`,
    );
  }
}
